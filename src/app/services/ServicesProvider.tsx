import type {PropsWithChildren} from 'react';
import {useStore} from 'zustand';
import {FileProvider} from '@/entities/file/model/FileContext';
import {LocationTrackerProvider} from '@/entities/location/model/LocationContext';
import {PdfWorkerProvider} from '@/entities/paperwork/model/PdfWorkerContext';
import {SessionProvider} from '@/entities/session/model/SessionContext';
import {SyncProvider} from '@/entities/sync/model/SyncContext';
import {WorkProvider} from '@/entities/work/model/WorkContext';
import type {Services} from './createServices';

/** Every context but the session's is empty until a driver has signed in. */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  const workers = useStore(services.workersStore);

  return (
    <SessionProvider value={services.sessionManager}>
      <WorkProvider value={workers?.work ?? null}>
        <FileProvider value={workers?.fileRepository ?? null}>
          <SyncProvider value={workers?.syncEngine ?? null}>
            <LocationTrackerProvider value={workers?.locationTracker ?? null}>
              <PdfWorkerProvider value={workers?.pdfWorker ?? null}>
                {children}
              </PdfWorkerProvider>
            </LocationTrackerProvider>
          </SyncProvider>
        </FileProvider>
      </WorkProvider>
    </SessionProvider>
  );
}
