import {createStore} from 'zustand/vanilla';
import {
  type PdfWorker,
  startPdfWorker,
} from '@/entities/paperwork/model/pdfWorker';
import {openSessionManager} from '@/entities/session/model/sessionManager';
import {migrateDatabase} from '@/shared/database/migrateDatabase';
import {i18n} from '@/shared/i18n';
import type {Platform} from '@/shared/platform';
import {type DriverCore, startDriverCore} from './startDriverCore';

export type Services = Awaited<ReturnType<typeof createServices>>;

type Workers = DriverCore & {pdfWorker: PdfWorker};

function getNotification() {
  const t = i18n.getFixedT(null, 'settings');
  return {
    title: t('trackingNotification.title'),
    description: t('trackingNotification.description'),
  };
}

export async function createServices(platform: Platform) {
  await migrateDatabase(platform.database);
  // The stopped workers stay here after sign-out, for the screens that are still closing.
  const workersStore = createStore<Workers | null>(() => null);
  const sessionManager = await openSessionManager(
    platform,
    async (account, client) => {
      const core = await startDriverCore({
        platform,
        account,
        client,
        getNotification,
      });
      const {work, fileRepository} = core;
      const pdfWorker = startPdfWorker({platform, work, fileRepository});
      workersStore.setState({...core, pdfWorker}, true);
      return () => {
        pdfWorker.stop();
        return core.stop();
      };
    },
  );
  return {sessionManager, workersStore};
}
