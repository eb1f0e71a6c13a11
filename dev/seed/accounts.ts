export const TEST_PASSWORD = 'runsheet-demo';

export interface SeedDriver {
  username: string;
  displayName: string;
  vehicleId: string;
  isActive: boolean;
  /** What the login is for, as shown to developers. */
  purpose: string;
}

export interface SeedOrganization {
  code: string;
  name: string;
  dispatchPhone: string;
  drivers: SeedDriver[];
}

export const SEATS = [
  {label: 'L1-Front', capacity: 4},
  {label: 'L2-Front', capacity: 4},
  {label: 'L3-Rear', capacity: 6},
  {label: 'R1-Front', capacity: 4},
  {label: 'R2-Rear', capacity: 6},
  {label: 'Floor', capacity: 2},
];

export const ORGANIZATIONS: SeedOrganization[] = [
  {
    code: 'NORTHLINE',
    name: 'Northline Freight',
    dispatchPhone: '+1 312 555 0100',
    drivers: [
      {
        username: 'amoreno',
        displayName: 'Alex Moreno',
        vehicleId: 'Van 214',
        isActive: true,
        purpose: 'A full day',
      },
      {
        username: 'jokafor',
        displayName: 'Jordan Okafor',
        vehicleId: 'Van 108',
        isActive: true,
        purpose: 'Has a linked pickup',
      },
      {
        username: 'disabled',
        displayName: 'Dana Whitlock',
        vehicleId: 'Van 330',
        isActive: false,
        purpose: 'A disabled account',
      },
      {
        username: 'stops150',
        displayName: 'Sam Patel',
        vehicleId: 'Truck 15',
        isActive: true,
        purpose: '150 stops',
      },
      {
        username: 'stops1500',
        displayName: 'Robin Novak',
        vehicleId: 'Truck 90',
        isActive: true,
        purpose: '1,500 stops',
      },
    ],
  },
  {
    code: 'BAYSIDE',
    name: 'Bayside Couriers',
    dispatchPhone: '+1 414 555 0100',
    drivers: [
      {
        username: 'kchen',
        displayName: 'Kai Chen',
        vehicleId: 'Van 7',
        isActive: true,
        purpose: 'Another organization',
      },
    ],
  },
];

export const TEST_LOGINS = ORGANIZATIONS.flatMap(({code, drivers}) =>
  drivers.map(({username, purpose}) => ({
    organizationCode: code,
    username,
    purpose,
  })),
);

export function formatTestLogins(): string {
  return [
    `Test logins (password: ${TEST_PASSWORD})`,
    ...TEST_LOGINS.map(
      ({organizationCode, username, purpose}) =>
        `  ${organizationCode.padEnd(11)}${username.padEnd(11)}${purpose}`,
    ),
  ].join('\n');
}
