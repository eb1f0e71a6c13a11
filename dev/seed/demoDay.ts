import dayjs from 'dayjs';
import {formatLocalDate} from '@/shared/format/createFormatter';
import {CUSTOMERS} from './customers';
import {buildLargeDay} from './largeDay';
import {
  buildDayPlan,
  buildDelivery,
  buildPackingOrder,
  buildPickup,
  buildWorkOrder,
  type DayPlan,
  type PlannedStop,
} from './plan';

/** Returns a window that opens `offsetHours` after the start of the hour of `now`. */
function buildWindow(now: Date, offsetHours: number, lengthHours = 2) {
  const start = dayjs(now)
    .startOf('hour')
    .add(offsetHours * 60, 'minute');
  return {
    window_start: start.toISOString(),
    window_end: start.add(lengthHours * 60, 'minute').toISOString(),
  };
}

const buildPieces = (prefix: string, ...descriptions: string[]) =>
  descriptions.map((description, index) => ({
    barcode: `${prefix}-${index + 1}`,
    description,
  }));

function buildFirstRoute(now: Date) {
  const pickup = buildPickup({
    ...CUSTOMERS.corvid,
    ...buildWindow(now, 0),
    note: 'Use dock 3 and ring the bell. The front desk holds no freight.',
    pieces: buildPieces(
      'NL-4410',
      'Exam gloves, case',
      'Sterilizer pouches',
      'Curing light, fragile',
    ),
  });
  return buildWorkOrder({
    number: 'WO-20418',
    planned_minutes: 150,
    stops: [
      pickup,
      buildDelivery({...CUSTOMERS.mercer, ...buildWindow(now, 0.5), pickup}),
      buildDelivery({
        ...CUSTOMERS.lakeview,
        ...buildWindow(now, 0.5),
        note: 'The pharmacist on duty must sign.',
        pieces: buildPieces('NL-4425', 'Cold pack, 2–8 °C'),
      }),
      buildDelivery({
        ...CUSTOMERS.pine,
        ...buildWindow(now, 1),
        pieces: buildPieces('NL-4431', 'Lab kits', 'Paper gowns'),
      }),
      buildDelivery({
        ...CUSTOMERS.orchard,
        ...buildWindow(now, 1.5),
        note: 'Deliver from the alley. Gate code 2580.',
        pieces: [
          {barcode: '036000291452', description: 'Tissue, retail case'},
          {
            barcode: '106141411234567897',
            description: 'Dry goods, half pallet',
          },
        ],
      }),
    ],
  });
}

function buildSecondRoute(now: Date, otherDriverPickup: PlannedStop) {
  const pickup = buildPickup({
    ...CUSTOMERS.foundry,
    ...buildWindow(now, 3),
    pieces: buildPieces(
      'NL-5102',
      'Catalogs',
      'Posters, tube',
      'Decals',
      'Price tags',
    ),
  });
  return buildWorkOrder({
    number: 'WO-20431',
    planned_minutes: 120,
    stops: [
      pickup,
      buildDelivery({
        ...CUSTOMERS.alder,
        ...buildWindow(now, 3.5),
        pickup,
        pieces: pickup.pieces.slice(0, 2),
      }),
      buildDelivery({
        ...CUSTOMERS.canal,
        ...buildWindow(now, 3.5),
        pickup,
        pieces: pickup.pieces.slice(2),
      }),
      buildDelivery({
        ...CUSTOMERS.westgate,
        ...buildWindow(now, 4),
        note: 'Van 108 collects this and hands it over at the hub.',
        pickup: otherDriverPickup,
      }),
    ],
  });
}

function buildLineHaul(now: Date) {
  const pickup = buildPickup({
    ...CUSTOMERS.hub,
    ...buildWindow(now, 5.5, 1),
    pieces: buildPieces('LH-7702', 'Mixed freight, pallet', 'Returns cage'),
  });
  return buildWorkOrder({
    number: 'LH-7702',
    kind: 'line_haul',
    planned_minutes: 165,
    stops: [
      pickup,
      buildDelivery({
        name: 'Northline Milwaukee Hub',
        address: '210 Railyard Way, Milwaukee, WI',
        lat: 43.0291,
        lng: -87.9312,
        contact_phone: '+1 414 555 0121',
        ...buildWindow(now, 7.5),
        pickup,
      }),
    ],
  });
}

const buildPackingOrders = () => [
  buildPackingOrder({
    number: 'PK-3081',
    lines: [
      {sku: 'GLV-NIT-M', description: 'Nitrile gloves, medium', quantity: 3},
      {
        sku: 'MSK-L2-50',
        description: 'Procedure masks, box of 50',
        quantity: 2,
      },
      {sku: '09501101530003', description: 'Surface wipes', quantity: 1},
    ],
  }),
  buildPackingOrder({
    number: 'PK-3094',
    lines: [
      {sku: 'TAPE-48', description: 'Packing tape, 48 mm', quantity: 24},
      {sku: 'LBL-4X6', description: 'Thermal labels, roll', quantity: 4},
    ],
  }),
];

/** Builds the plans for the local date of `now`, by username. */
export function buildDemoDay(now: Date): Record<string, DayPlan> {
  const date = formatLocalDate(now);
  const transferPickup = buildPickup({
    ...CUSTOMERS.pine,
    ...buildWindow(now, 0),
    pieces: buildPieces('NL-6230', 'Specimen cooler'),
  });
  const buildSingleOrderDay = (number: string, stops: PlannedStop[]) =>
    buildDayPlan({
      date,
      workOrders: [buildWorkOrder({number, planned_minutes: 60, stops})],
    });

  return {
    jokafor: buildSingleOrderDay('WO-20440', [
      transferPickup,
      buildDelivery({
        ...CUSTOMERS.canal,
        ...buildWindow(now, 1),
        pieces: buildPieces('NL-6244', 'Wheel set'),
      }),
    ]),
    amoreno: buildDayPlan({
      date,
      workOrders: [
        buildFirstRoute(now),
        buildSecondRoute(now, transferPickup),
        buildLineHaul(now),
      ],
      packingOrders: buildPackingOrders(),
    }),
    stops150: buildLargeDay(150, now),
    stops1500: buildLargeDay(1500, now),
    kchen: buildSingleOrderDay('BC-551', [
      buildDelivery({
        ...CUSTOMERS.alder,
        ...buildWindow(now, 0),
        pieces: buildPieces('BC-551', 'Envelope'),
      }),
    ]),
  };
}
