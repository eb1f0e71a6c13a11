import type {DriverApi} from '@/shared/api/driverApi';
import {isPermanentFailure} from '@/shared/api/errors';
import {MAX_PING_BATCH_SIZE} from '@/shared/api/limits';
import type {LocationPing} from '@/shared/api/types';
import {createRetryLoop} from '@/shared/lib/retryLoop';
import type {Clock, Database, SqlStatement} from '@/shared/platform';

interface PingRow {
  position: number;
  body: string;
}

export async function loadPings(
  database: Database,
  driverId: string,
): Promise<LocationPing[]> {
  const rows = await database.queryRows<PingRow>(
    'SELECT body FROM location_ping WHERE driver_id = ? ORDER BY position',
    [driverId],
  );
  return rows.map(row => JSON.parse(row.body));
}

export function buildPingInsert(
  driverId: string,
  ping: LocationPing,
): SqlStatement {
  return {
    sql: 'INSERT INTO location_ping (driver_id, body) VALUES (?, ?)',
    parameters: [driverId, JSON.stringify(ping)],
  };
}

interface PingQueueDependencies {
  driverId: string;
  database: Database;
  clock: Clock;
  api: DriverApi;
}

export type PingQueue = ReturnType<typeof createPingQueue>;

/** A durable queue beside the outbox: pings never delay it or count as pending uploads. */
export function createPingQueue({
  driverId,
  database,
  clock,
  api,
}: PingQueueDependencies) {
  async function sendRows(rows: PingRow[]): Promise<void> {
    try {
      await api.postPings(rows.map(row => JSON.parse(row.body)));
    } catch (error) {
      if (!isPermanentFailure(error)) {
        throw error;
      }
      // Sending singly discards only the ping that the server refuses.
      for (const row of rows.length > 1 ? rows : []) {
        await sendRows([row]);
      }
    }
  }

  const flushLoop = createRetryLoop(clock, async () => {
    const rows = await database.queryRows<PingRow>(
      'SELECT position, body FROM location_ping WHERE driver_id = ? ORDER BY position LIMIT ?',
      [driverId, MAX_PING_BATCH_SIZE],
    );
    const lastRow = rows.at(-1);
    if (lastRow) {
      await sendRows(rows);
      await database.executeTransaction([
        {
          sql: 'DELETE FROM location_ping WHERE driver_id = ? AND position <= ?',
          parameters: [driverId, lastRow.position],
        },
      ]);
      flushLoop.requestRun();
    }
  });

  return {
    async enqueuePing(ping: LocationPing): Promise<void> {
      await database.executeTransaction([buildPingInsert(driverId, ping)]);
      flushLoop.requestRun();
    },
    flushNow: flushLoop.runNow,
    stop: flushLoop.stop,
  };
}
