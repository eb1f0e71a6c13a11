import {readFileSync} from 'node:fs';
import {buildWorkState, runAction} from '../../dev/testing/builders';
import {setLineQuantity} from './packing-order/model/lineActions';
import {
  completePackingOrder,
  finishReceiving,
} from './packing-order/model/orderActions';
import {addExtraPiece, scanPiece, undoScan} from './piece/model/pieceActions';
import {arriveAtStop} from './stop/model/arrival';
import {closeStop} from './stop/model/closeStop';
import {applyOutboxItem} from './work/model/applyOutboxItem';

// The server's tests read the same file.
const vectors = JSON.parse(
  readFileSync(`${__dirname}/../../server/tests/rule_vectors.json`, 'utf8'),
);

const STATE_KEYS = {
  stops: 'stops',
  pieces: 'pieces',
  paperwork_docs: 'documents',
  packing_orders: 'packingOrders',
  packing_lines: 'packingLines',
};

/** Returns the driver's action that asks for `operation`. */
function createAction(state, {table, payload}) {
  switch (table) {
    case 'stop':
      return payload.status === 'arrived'
        ? arriveAtStop(payload.id)
        : closeStop(payload.id, {
            status: payload.status,
            reason: payload.refusal_reason,
          });
    case 'scan_event':
      return payload.result === 'undone'
        ? undoScan(payload.piece_id)
        : scanPiece(payload.target_id, {
            rawCode: payload.code,
            method: payload.method,
          });
    case 'piece':
      return addExtraPiece(
        payload.stop_id,
        payload.barcode,
        payload.extra_note,
      );
    case 'packing_line':
      return payload.qty_packed ===
        state.packingLines.get(payload.id).qty_packed
        ? setLineQuantity(payload.id, 'receive', payload.qty_received)
        : setLineQuantity(payload.id, 'pack', payload.qty_packed);
    case 'packing_order':
      return payload.status === 'received'
        ? finishReceiving(payload.id)
        : completePackingOrder(payload.id, payload.short_pack_reason);
    default:
      throw new Error(`No action is mapped for table ${table}`);
  }
}

function runVectorAction({state: rows, operation}) {
  const state = buildWorkState(rows);
  const {payload} = operation;
  return runAction(state, createAction(state, operation), {
    time:
      payload.at ??
      payload.arrived_at ??
      payload.closed_at ??
      payload.completed_at ??
      payload.scanned_at,
    createId: () => payload.id,
  });
}

function selectRows(state, expectedState) {
  return Object.fromEntries(
    Object.entries(expectedState).map(([table, rows]) => [
      table,
      rows.map(({id}) => state[STATE_KEYS[table]].get(id)),
    ]),
  );
}

describe.each(vectors.filter(vector => vector.error_code === null))(
  '$name',
  vector => {
    test("applyOutboxItem gives the server's state", () => {
      const state = applyOutboxItem(
        buildWorkState(vector.state),
        vector.operation,
      );
      expect(selectRows(state, vector.expected_state)).toMatchObject(
        vector.expected_state,
      );
    });

    test("the action gives the server's state", () => {
      const {state} = runVectorAction(vector);
      expect(selectRows(state, vector.expected_state)).toMatchObject(
        vector.expected_state,
      );
    });
  },
);

describe.each(vectors.filter(vector => vector.error_code !== null))(
  '$name',
  vector => {
    test("the action queues nothing, and any error code that it reports is the server's", () => {
      const {operations, errorCode = vector.error_code} =
        runVectorAction(vector).result;
      expect({operations, errorCode}).toEqual({
        operations: [],
        errorCode: vector.error_code,
      });
    });
  },
);
