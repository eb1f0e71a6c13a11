import {randomUUID} from 'node:crypto';
import {listOperationFileIds} from '@/entities/outbox/model/outboxEntry';
import {applyOutboxItem} from '@/entities/work/model/applyOutboxItem';
import {findSubject} from '@/entities/work/model/findSubject';
import {findLinkedPickup} from '@/entities/work/model/selectors';
import {
  createWorkState,
  getDocumentTargetId,
} from '@/entities/work/model/workState';
import type {OutboxItem, OutboxResult, Snapshot} from '@/shared/api/types';
import {SEATS, type SeedOrganization} from '../seed/accounts';
import {listPlanRows, type DayPlan} from '../seed/plan';
import {findViolation} from './findViolation';

export interface StoredFile {
  sha256: string;
  mediaType: string;
  bytes: Buffer;
}

export type FakeAccount = ReturnType<typeof createFakeAccounts>[number];

/**
 * Creates one organization's drivers. They share one `WorkState` and revision,
 * so one driver's pickup releases another's delivery. Plans never change, so no
 * item conflicts with dispatch.
 */
export function createFakeAccounts(
  {code, name, dispatchPhone, drivers}: SeedOrganization,
  plansByUsername: Record<string, DayPlan>,
) {
  const organization = {
    id: randomUUID(),
    code,
    name,
    dispatch_phone: dispatchPhone,
  };
  const listPlans = (username: string) =>
    [plansByUsername[username] ?? []].flat();
  let state = createWorkState({
    ...listPlanRows(drivers.flatMap(({username}) => listPlans(username))),
    revision: 1,
    organization,
    driver: {id: '', display_name: '', vehicle_id: null},
    linked_pickups: [],
    package_seats: [],
    paperwork_docs: [],
    piece_receipts: [],
  });

  return drivers.map(({username, displayName, vehicleId, isActive}) => {
    const driver = {
      id: randomUUID(),
      display_name: displayName,
      vehicle_id: vehicleId,
    };
    const seats = SEATS.map(seat => ({
      ...seat,
      id: randomUUID(),
      vehicle_id: vehicleId,
    }));
    const {manifests, work_orders, stops, packing_orders} = listPlanRows(
      listPlans(username),
    );
    const assignedIds = new Set(
      [...work_orders, ...stops, ...packing_orders].map(row => row.id),
    );
    const files = new Map<string, StoredFile>();
    const resultsByItemId = new Map<string, OutboxResult>();

    const listAssigned = <Row extends {id: string}>(
      rows: ReadonlyMap<string, Row>,
      getAssignedId = (row: Row) => row.id,
    ) => [...rows.values()].filter(row => assignedIds.has(getAssignedId(row)));

    function buildSnapshot(date: string): Snapshot {
      const currentStops = listAssigned(state.stops);
      return {
        revision: state.revision,
        date,
        organization,
        driver,
        manifests,
        work_orders: listAssigned(state.workOrders),
        stops: currentStops,
        pieces: listAssigned(state.pieces, piece => piece.stop_id),
        linked_pickups: currentStops
          .flatMap(stop => findLinkedPickup(state, stop) ?? [])
          .filter(pickup => !assignedIds.has(pickup.id)),
        package_seats: seats,
        packing_orders: listAssigned(state.packingOrders),
        packing_lines: listAssigned(
          state.packingLines,
          line => line.packing_order_id,
        ),
        paperwork_docs: listAssigned(state.documents, getDocumentTargetId),
        piece_receipts: listAssigned(
          state.receipts,
          receipt => receipt.source_id,
        ),
      };
    }

    function applyNewItem(item: OutboxItem): Omit<OutboxResult, 'id'> {
      const subject = findSubject(state, item);
      const violation =
        subject && assignedIds.has(subject.id)
          ? findViolation(state, subject.id, item)
          : 'not_assigned';
      if (violation) {
        return {status: 'rejected', error_code: violation};
      }
      if (listOperationFileIds(item).some(id => !files.has(id))) {
        return {status: 'rejected', error_code: 'file_missing'};
      }
      state = {...applyOutboxItem(state, item), revision: state.revision + 1};
      return 'upload_state' in item.payload &&
        item.payload.upload_state === 'failed'
        ? {status: 'conflict', error_code: 'file_missing'}
        : {status: 'applied', error_code: null};
    }

    function applyItem(item: OutboxItem): OutboxResult {
      try {
        const result = resultsByItemId.get(item.id) ?? {
          id: item.id,
          ...applyNewItem(item),
        };
        resultsByItemId.set(item.id, result);
        return result;
      } catch {
        // Items are not checked against the schema: a malformed one throws when it is read.
        return {
          id: item?.id ?? null,
          status: 'rejected',
          error_code: 'invalid_item',
        };
      }
    }

    return {
      username,
      isActive,
      organization,
      driver,
      files,
      pingIds: new Set<string>(),
      getRevision: () => state.revision,
      buildSnapshot,
      applyItem,
    };
  });
}
