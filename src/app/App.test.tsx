import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createFakeCorePlatform} from '../../dev/fakes/createFakeCorePlatform';
import {createFakeDevice} from '../../dev/fakes/fakeDevice';
import {createFakeSettingsStorage} from '../../dev/fakes/fakeKeyValueStorage';
import {App} from './App';
import {ErrorBoundary} from './startup/ErrorBoundary';

async function createPlatform() {
  return {
    ...(await createFakeCorePlatform({serverUrl: 'https://server.test'})),
    device: createFakeDevice(),
    settingsStorage: createFakeSettingsStorage(),
  };
}

afterEach(() => jest.restoreAllMocks());

test('offers a retry after a start-up failure', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const createPlatformOnRetry = jest
    .fn(createPlatform)
    .mockRejectedValueOnce(new Error('database is locked'));
  await render(<App createPlatform={createPlatformOnRetry} />);
  await screen.findByText("Runsheet couldn't start");

  await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeTruthy();
});

test('reuses the platform when the root view mounts again', async () => {
  const createTrackedPlatform = jest.fn(createPlatform);
  await render(<App createPlatform={createTrackedPlatform} />);
  await screen.findByText('Sign in');
  await screen.unmount();

  await render(<App createPlatform={createTrackedPlatform} />);
  await screen.findByText('Sign in');

  expect(createTrackedPlatform).toHaveBeenCalledTimes(1);
});

test('offers a retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeTruthy();
});

test('offers a new sign-in when the stored session cannot be read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const platform = await createPlatform();
  await platform.secureStorage.writeSecret('not JSON');
  await render(<App createPlatform={async () => platform} />);

  await fireEvent.press(
    await screen.findByRole('button', {name: 'Sign in again'}),
  );

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeTruthy();
});
