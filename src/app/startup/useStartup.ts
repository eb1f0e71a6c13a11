import {useEffect, useState} from 'react';
import {SessionUnreadableError} from '@/entities/session/model/storedSession';
import {followLanguagePreference} from '@/shared/i18n';
import type {Platform} from '@/shared/platform';
import {loadPreferences} from '@/shared/preferences';
import {createServices, type Services} from '../services/createServices';

type CreatePlatform = () => Promise<Platform>;

interface Runtime {
  platform: Platform;
  services: Services;
}

type Startup =
  | {status: 'starting'}
  | {status: 'failed'; error: unknown}
  | ({status: 'ready'} & Runtime);

// Android remounts the root view in a live process when it recreates the activity.
// A second runtime would run a second sync worker on the same database.
const runtimes = new WeakMap<CreatePlatform, Promise<Runtime>>();

async function createRuntime(createPlatform: CreatePlatform): Promise<Runtime> {
  const platform = await createPlatform();
  await loadPreferences(platform.settingsStorage);
  followLanguagePreference(platform.device);
  return {platform, services: await createServices(platform)};
}

export function useStartup(createPlatform: CreatePlatform) {
  const [startup, setStartup] = useState<Startup>({status: 'starting'});
  const isStarting = startup.status === 'starting';

  useEffect(() => {
    if (!isStarting) {
      return;
    }
    const runtime =
      runtimes.get(createPlatform) ?? createRuntime(createPlatform);
    runtimes.set(createPlatform, runtime);
    runtime.then(
      result => setStartup({status: 'ready', ...result}),
      error => {
        console.error('Start-up failed', error);
        runtimes.delete(createPlatform);
        setStartup({status: 'failed', error});
      },
    );
  }, [createPlatform, isStarting]);

  const retryStartup = () => setStartup({status: 'starting'});
  const error = startup.status === 'failed' && startup.error;
  const signInAgain =
    error instanceof SessionUnreadableError
      ? () => error.discardSession().then(retryStartup, retryStartup)
      : undefined;

  return {startup, retryStartup, signInAgain};
}
