export {expect} from '@playwright/test';
export {buildLargeDay} from '../../dev/seed/largeDay';
export {
  buildDelivery,
  buildPackingOrder,
  buildPickup,
  buildWorkOrder,
} from '../../dev/seed/plan';
export {test} from './fixtures';
export type {Phone} from './Phone';
