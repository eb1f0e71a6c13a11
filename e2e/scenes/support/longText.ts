import type {StopInput} from '../../../dev/seed/plan';

export const LONG_TEXT_STOP = {
  name: 'Saint Bartholomew Regional Medical Center Outpatient Pharmacy Receiving',
  address:
    '18400 North Harborview Industrial Parkway, Building C, Suite 2200, Arlington Heights, IL',
  contact_phone: '+1 312 555 0142',
  note: 'Check in with security at the north gate, then take the freight elevator to level 2. Receiving closes for lunch and accepts no pallets.',
} satisfies StopInput;

export const LONG_TEXT_PIECE = {
  barcode: '420606019205590164917312751089',
  description:
    'Temperature-controlled specimen container, keep upright, 2–8 °C',
};
