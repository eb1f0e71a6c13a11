import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';

const SERVER_DIRECTORY = resolve(__dirname, '../../server');
/** The start-up module logs the address that the server listens on. */
const LOG_FILTER = 'warn,runsheet_server::startup=info';
const RETAINED_LOG_LINE_COUNT = 20;

export type CargoProfile = 'dev' | 'release';

/** Builds `runsheet-server`, and resolves the path of the executable. */
export async function buildServer(
  profile: CargoProfile = 'dev',
): Promise<string> {
  const cargo = spawn(
    'cargo',
    [
      'build',
      '--quiet',
      '--profile',
      profile,
      '--message-format=json-render-diagnostics',
    ],
    {cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit']},
  );
  let executablePath: string | undefined;
  createInterface(cargo.stdout).on('line', line => {
    executablePath = JSON.parse(line).executable ?? executablePath;
  });
  const [exitCode] = await once(cargo, 'close').catch(() => {
    throw new Error('cargo was not found. Install Rust 1.95 or later.');
  });
  if (exitCode !== 0 || !executablePath) {
    throw new Error(`cargo build failed with exit code ${exitCode}`);
  }
  return executablePath;
}

export interface ServerCommand {
  executablePath: string;
  environment: {DATABASE_URL: string} & Record<string, string>;
}

/** Runs a subcommand, such as `create-organization`, and parses its JSON output. */
export async function runServerCommand<Output>(
  {executablePath, environment}: ServerCommand,
  commandArguments: string[],
): Promise<Output> {
  const {stdout} = await promisify(execFile)(executablePath, commandArguments, {
    env: {...process.env, ...environment},
  });
  return JSON.parse(stdout);
}

/** Runs `serve`, which migrates first, and resolves once it listens. */
export async function startServerProcess(
  {executablePath, environment}: ServerCommand,
  onLogLine?: (line: string) => void,
) {
  const child = spawn(executablePath, ['serve'], {
    env: {...process.env, RUST_LOG: LOG_FILTER, ...environment},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const exited = once(child, 'close').finally(() =>
    process.off('exit', killChild),
  );

  let recentLines: string[] = [];
  const url = await new Promise<string>((resolveUrl, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', line => {
        recentLines = [...recentLines, line].slice(-RETAINED_LOG_LINE_COUNT);
        onLogLine?.(line);
        const listeningUrl = /listening on (https?:\/\/\S+)/.exec(line)?.[1];
        if (listeningUrl) {
          resolveUrl(listeningUrl);
        }
      });
    }
    exited.then(
      () =>
        reject(new Error(`runsheet-server exited:\n${recentLines.join('\n')}`)),
      reject,
    );
  });

  return {
    url,
    processId: child.pid,
    exited,
    async stop(signal: NodeJS.Signals) {
      child.kill(signal);
      await exited;
    },
  };
}
