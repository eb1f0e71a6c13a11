import {spawnSync} from 'node:child_process';

const GENERATOR_TIMEOUT_MS = 60_000;

test(
  'schema.generated.ts matches server/openapi.json',
  () => {
    const {status, stderr} = spawnSync(
      'npm',
      ['run', 'generate:api', '--', '--check'],
      {encoding: 'utf8'},
    );

    const error = status === 0 ? null : `run npm run generate:api\n${stderr}`;
    expect(error).toBeNull();
  },
  GENERATOR_TIMEOUT_MS,
);
