import {createFakeSettingsStorage} from '../../../dev/fakes/fakeKeyValueStorage';

async function launchWith(storage) {
  jest.resetModules();
  const preferences = await import('./index');
  await preferences.loadPreferences(storage);
  return preferences;
}

afterEach(() => jest.restoreAllMocks());

test('restores a changed preference at the next launch', async () => {
  const storage = createFakeSettingsStorage();
  (await launchWith(storage)).updatePreferences({appearance: 'dark'});

  const {usePreferences} = await launchWith(storage);

  expect(usePreferences.getState().appearance).toBe('dark');
});

test('starts with the defaults when the stored value is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createFakeSettingsStorage();
  await storage.writeSetting('preferences', '{"appear');

  const {usePreferences} = await launchWith(storage);

  expect(usePreferences.getState().appearance).toBe('system');
});
