import {loadEntries} from '@/entities/outbox/model/outboxRepository';
import {
  isStopClosed,
  listPackingLines,
  listPieces,
  listStops,
} from '@/entities/work/model/selectors';
import {loadServerState} from '@/entities/work/model/snapshotRepository';
import {deriveWork} from '@/entities/work/model/transitions';
import type {WorkState} from '@/entities/work/model/workState';
import type {Stop} from '@/shared/api/types';
import type {Database} from '@/shared/platform';
import type {OpenTask, PreviewSettings} from '../controls';
import type {PreviewPlatform} from './createPreviewPlatform';
import {commitEvents} from './persistentStorage';
import {
  getSettings,
  isInPhoneFrame,
  usePreviewStore,
  watchSetting,
} from './previewStore';

const REFRESH_DELAY_MS = 50;
const DEFAULT_POSITION = {lat: 41.8781, lng: -87.6298};
/** About 2.2 km. */
const FAR_AWAY_LATITUDE_DEGREES = 0.02;

async function loadWork(database: Database): Promise<WorkState | null> {
  const serverState = await loadServerState(database);
  if (!serverState) {
    return null;
  }
  const entries = await loadEntries(database, serverState.driver.id);
  return deriveWork({serverState, entries, drafts: []});
}

/** Lists runs in progress first. */
function listOpenStops(work: WorkState): Stop[] {
  return [...work.workOrders.values()]
    .sort(
      (left, right) =>
        Number(right.status === 'in_progress') -
          Number(left.status === 'in_progress') || left.seq - right.seq,
    )
    .flatMap(order => listStops(work, order.id))
    .filter(stop => !isStopClosed(stop));
}

/** Returns the stop of the latest arrival, or else the first that can be worked. */
function findCurrentStop(openStops: Stop[]): Stop | undefined {
  const getArrivalMs = (stop: Stop) => new Date(stop.arrived_at ?? 0).getTime();
  return openStops
    .filter(stop => stop.status !== 'held')
    .sort((left, right) => getArrivalMs(right) - getArrivalMs(left))[0];
}

function listOpenTasks(work: WorkState, openStops: Stop[]): OpenTask[] {
  const stopTasks = openStops.map(stop => ({
    id: stop.id,
    title: `${work.workOrders.get(stop.work_order_id)?.number} · ${stop.seq} · ${stop.name ?? stop.address}`,
    labels: listPieces(work, stop.id).map(piece => ({
      code: piece.barcode,
      isScanned: piece.scanned_at !== null,
    })),
  }));
  const packingTasks = [...work.packingOrders.values()]
    .filter(order => order.status !== 'completed')
    .map(order => ({
      id: order.id,
      title: `${order.number} · Packing order`,
      labels: listPackingLines(work, order.id).map(line => ({
        code: line.sku,
        isScanned: line.qty_packed === line.qty_expected,
      })),
    }));
  return [...stopTasks, ...packingTasks];
}

function resolvePosition(position: PreviewSettings['position'], stop?: Stop) {
  if (typeof position !== 'string') {
    return position;
  }
  const offset = position === 'farAway' ? FAR_AWAY_LATITUDE_DEGREES : 0;
  return {
    lat: (stop?.lat ?? DEFAULT_POSITION.lat) + offset,
    lng: stop?.lng ?? DEFAULT_POSITION.lng,
  };
}

/** Reads the app's database after each commit, for the panel's labels and the relative positions. */
export function followOpenWork({database, location}: PreviewPlatform) {
  let currentStop: Stop | undefined;
  let timer: number | undefined;
  const applyPosition = () =>
    location.setPosition(resolvePosition(getSettings().position, currentStop));

  async function refreshOpenWork() {
    // The tables do not exist before the app's first migration.
    const work = await loadWork(database).catch(() => null);
    const openStops = work ? listOpenStops(work) : [];
    const previousStop = currentStop;
    currentStop = findCurrentStop(openStops);
    usePreviewStore.setState({
      openTasks: work ? listOpenTasks(work, openStops) : [],
      currentTaskId: currentStop?.id ?? null,
    });
    if (currentStop?.id !== previousStop?.id) {
      applyPosition();
    }
  }

  function scheduleRefresh() {
    clearTimeout(timer);
    // Without the panel, a fixed position needs no reads, which would distort timings.
    if (isInPhoneFrame || typeof getSettings().position === 'string') {
      timer = window.setTimeout(refreshOpenWork, REFRESH_DELAY_MS);
    }
  }

  commitEvents.subscribe(scheduleRefresh);
  watchSetting('position', () => {
    applyPosition();
    scheduleRefresh();
  });
}
