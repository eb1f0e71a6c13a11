export {expect} from '@playwright/test';
export {buildLargeDay} from '../../dev/seed/largeDay';
export {
  buildDelivery,
  buildPackingOrder,
  buildPickup,
  buildWorkOrder,
  type PlannedStop,
} from '../../dev/seed/plan';
export type {Phone} from './Phone';
export type {Screens} from './Screens';
export {test} from './workFixtures';
