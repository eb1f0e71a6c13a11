import type {StopInput} from './plan';

const buildCustomer = (
  name: string,
  street: string,
  lat: number,
  lng: number,
  phoneSuffix: string,
): StopInput => ({
  name,
  address: `${street}, Chicago, IL`,
  lat,
  lng,
  contact_phone: `+1 312 555 01${phoneSuffix}`,
});

// prettier-ignore
export const CUSTOMERS = {
  corvid: buildCustomer('Corvid Supply', '77 Depot Ave', 41.8862, -87.6612, '11'),
  mercer: buildCustomer('Mercer Dental', '410 Mercer St', 41.8968, -87.6431, '12'),
  lakeview: buildCustomer('Lakeview Pharmacy', '1840 Harbor Rd, Suite 2', 41.9171, -87.6372, '13'),
  pine: buildCustomer('Pine Street Clinic', '22 Pine St', 41.9256, -87.6583, '14'),
  orchard: buildCustomer('Orchard Market', '9 Orchard Ln', 41.9104, -87.6775, '15'),
  westgate: buildCustomer('Westgate Labs', '300 West Gate', 41.8741, -87.6852, '16'),
  foundry: buildCustomer('Foundry Print Works', '1265 Foundry Row', 41.8577, -87.6664, '17'),
  alder: buildCustomer('Alder & Finch Books', '58 Alder Ct', 41.8508, -87.6401, '18'),
  canal: buildCustomer('Canal Street Cycles', '902 Canal St', 41.8689, -87.6392, '19'),
  hub: buildCustomer('Northline Chicago Hub', '4500 Terminal Dr, Dock 12', 41.8123, -87.7381, '20'),
};
