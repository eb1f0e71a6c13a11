import {setTimeout as delay} from 'node:timers/promises';
import {createTestOrganization} from '../../dev/real-server/createTestOrganization';
import {createPool} from '../../dev/real-server/database';
import {
  startTestServer,
  type TestServer,
} from '../../dev/real-server/startTestServer';
import {type Environment, runDay, prepareDay} from './runDay';
import {createRandom} from './random';
import {verifyDay} from './verifyDay';

const CONCURRENT_DAY_COUNT = 20;
const MAX_SERVER_CRASH_DELAY_MS = 1500;

export interface SimulationReport {
  dayCount: number;
  itemCount: number;
  fileCount: number;
  conflictCount: number;
  faultCounts: Record<string, number>;
  failures: string[];
}

/** Runs `seeds` at once, and kills the server once while they run. */
async function simulateBatch(
  server: TestServer,
  environment: Environment,
  seeds: number[],
  report: SimulationReport,
) {
  const days = await Promise.all(
    seeds.map(seed => prepareDay(environment, seed)),
  );
  async function crashServer() {
    await delay(
      createRandom(`server ${seeds[0]}`).nextInteger(
        0,
        MAX_SERVER_CRASH_DELAY_MS,
      ),
    );
    environment.countFault('serverCrash');
    await server.restart();
  }
  await Promise.all([
    crashServer(),
    ...days.map(day => runDay(environment, day)),
  ]);
  await Promise.all(
    days.map(async day => {
      try {
        const counts = await verifyDay(environment, day);
        report.itemCount += counts.itemCount;
        report.fileCount += counts.fileCount;
        report.conflictCount += counts.conflictCount;
      } catch (error) {
        report.failures.push(`Seed ${day.seed}: ${error}`);
      }
      report.dayCount += 1;
      day.phone.kill();
    }),
  );
}

/** Runs the app's sync code on real SQLite against a real server and PostgreSQL, for `dayCount` consecutive seeds. */
export async function simulateDays(
  firstSeed: number,
  dayCount: number,
  onProgress?: (report: SimulationReport) => void,
): Promise<SimulationReport> {
  const report: SimulationReport = {
    dayCount: 0,
    itemCount: 0,
    fileCount: 0,
    conflictCount: 0,
    faultCounts: {},
    failures: [],
  };
  const countFault = (name: string) => {
    report.faultCounts[name] = (report.faultCounts[name] ?? 0) + 1;
  };
  const seeds = Array.from({length: dayCount}, (_, index) => firstSeed + index);
  const server = await startTestServer();
  const pool = createPool(server.command.environment.DATABASE_URL);
  try {
    const organization = await createTestOrganization(server, pool);
    const environment = {
      serverUrl: server.url,
      pool,
      organization,
      otherDriver: await organization.addDriver(),
      countFault,
    };
    while (seeds.length > 0) {
      await simulateBatch(
        server,
        environment,
        seeds.splice(0, CONCURRENT_DAY_COUNT),
        report,
      );
      onProgress?.(report);
    }
  } finally {
    await pool.end();
    await server.stop();
  }
  return report;
}
