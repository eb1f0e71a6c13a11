import {expect} from '@playwright/test';
import type {PaperworkDoc} from '@/shared/api/types';
import {
  buildDelivery,
  buildPackingOrder,
  buildWorkOrder,
  type PlannedStop,
  type WorkOrderInput,
} from '../../dev/seed/plan';
import {test as baseTest} from './environmentFixtures';

interface WorkFixtures {
  /** Assigns one work order, signs in and opens it. Resolves its id. */
  openWorkOrder(input?: WorkOrderInput): Promise<string>;
  /** Opens work order WO-1001 with `stops`, and starts its run. */
  startRun(...stops: PlannedStop[]): Promise<void>;
  /** Opens PK-1001, an order of three lines, on its Receive step. Resolves its id. */
  openPackingOrder(): Promise<string>;
  /** A one-piece delivery, scanned and open on its Paperwork step. */
  scannedStop: PlannedStop;
  /** Resolves the documents of `scannedStop` on the server, oldest first, once they match `expectedRows`. */
  waitForDocuments(
    ...expectedRows: Record<string, unknown>[]
  ): Promise<PaperworkDoc[]>;
}

export const test = baseTest.extend<WorkFixtures>({
  openWorkOrder: ({phone, driver, screens}, use) =>
    use(async input => {
      const workOrder = buildWorkOrder(input);
      await driver.assignPlan({workOrders: [workOrder]});
      await phone.signIn(driver);
      await screens.pressButtons(new RegExp(workOrder.number));
      return workOrder.id;
    }),
  startRun: ({openWorkOrder, screens}, use) =>
    use(async (...stops) => {
      await openWorkOrder({stops});
      await screens.startRun();
    }),
  openPackingOrder: ({phone, driver, screens}, use) =>
    use(async () => {
      const order = buildPackingOrder({
        lines: [
          {sku: 'GLV-M', quantity: 2},
          {sku: 'MSK-20', quantity: 1},
          {sku: 'SAL-500', quantity: 12},
        ],
      });
      await driver.assignPlan({packingOrders: [order]});
      await phone.signIn(driver);
      await phone.getTab('Packing Orders').click();
      await screens.pressButtons(/PK-1001/);
      await screens.expectStep('Receive');
      return order.id;
    }),
  async scannedStop({screens, startRun}, use) {
    const stop = buildDelivery();
    await startRun(stop);
    await screens.arriveAt(stop);
    await screens.typeCodes('PKG-1');
    await screens.expectStep('Seats');
    await screens.pressButtons('Continue without seats');
    await screens.expectStep('Paperwork');
    await use(stop);
  },
  waitForDocuments: ({sql, scannedStop}, use) =>
    use(async (...expectedRows) => {
      const queryDocuments = () =>
        sql<PaperworkDoc>(
          'SELECT * FROM paperwork_doc WHERE stop_id = $1 ORDER BY created_at',
          [scannedStop.id],
        );
      await expect.poll(queryDocuments).toMatchObject(expectedRows);
      return queryDocuments();
    }),
});
