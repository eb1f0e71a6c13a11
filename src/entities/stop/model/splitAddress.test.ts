import {splitAddress} from './splitAddress';

test.each([
  [
    '1840 Harbor Rd, Suite 2, Lakeview, MI 48850',
    '1840 Harbor Rd, Suite 2',
    'Lakeview, MI 48850',
  ],
  ['77 Depot Ave\r\nDock 4\nChicago', '77 Depot Ave', 'Dock 4\nChicago'],
  ['9 Orchard Ln, Chicago', '9 Orchard Ln, Chicago', ''],
])('splits %j', (address, street, locality) => {
  expect(splitAddress(address)).toEqual({street, locality});
});
