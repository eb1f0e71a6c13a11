import {spawnSync} from 'node:child_process';

test('schema.generated.ts matches server/openapi.json', () => {
  const {status, stderr} = spawnSync(
    'npm',
    ['run', 'generate:api', '--', '--check'],
    {encoding: 'utf8'},
  );

  const error = status === 0 ? null : `run npm run generate:api\n${stderr}`;
  expect(error).toBeNull();
});
