import {
  addPages,
  stampDocument,
} from '@/entities/paperwork/model/documentActions';
import {saveDrawing} from '@/entities/paperwork/model/pageFiles';
import {
  START_DELAY_MS,
  startPdfWorker,
} from '@/entities/paperwork/model/pdfWorker';
import {createSignatureDrawing} from '@/entities/paperwork/model/signatureStrokes';
import {closeStop, type StopOutcome} from '@/entities/stop/model/closeStop';
import {listDocuments} from '@/entities/work/model/selectors';
import type {Snapshot} from '@/shared/api/types';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createPageJpeg, testFontSource} from './pdfFixtures';
import {startStubbedPhone} from './startStubbedPhone';
import {waitUntil} from './waitUntil';

const TARGET = {targetType: 'stop', targetId: 'stop'} as const;

/** Starts a stubbed phone with a PDF worker. Its methods act on the builders' default stop. */
export async function startPaperworkPhone(snapshot: Partial<Snapshot> = {}) {
  const phone = await startStubbedPhone(snapshot);
  const {work, fileRepository} = phone.getCore();
  const {clock, files} = phone.platform;
  const platform = {
    clock,
    files,
    device: createFakeDevice(),
    pdf: testFontSource,
  };
  const worker = startPdfWorker({platform, work, fileRepository});
  const getWork = () => work.store.getState().work;

  function getLatestDocument() {
    const document = listDocuments(getWork(), TARGET.targetId).at(-1);
    if (!document) {
      throw new Error('The stop has no document');
    }
    return document;
  }

  return {
    ...phone,
    worker,
    getWork,
    getLatestDocument,
    async scanDocument(pageCount = 1) {
      const jpeg = await createPageJpeg();
      const pageIds = await Promise.all(
        Array.from({length: pageCount}, () =>
          fileRepository.saveBytes(jpeg, 'image/jpeg'),
        ),
      );
      await work.commit(
        addPages({
          target: TARGET,
          source: 'scanner',
          pageIds,
          replacedId: null,
        }),
      );
      return getLatestDocument();
    },
    /** Signs the first page of the latest document. */
    async signDocument(signerName: string) {
      const {id, page_paths} = getLatestDocument();
      const drawing = createSignatureDrawing([
        [
          {x: 0, y: 0},
          {x: 130, y: 50},
        ],
      ]);
      await work.commit(
        stampDocument(
          {
            target: TARGET,
            source: 'scanner',
            pageIds: page_paths,
            replacedId: id,
          },
          {
            signerName,
            fileId: await saveDrawing(fileRepository, drawing),
            box: {page: 0, x: 0.6, y: 0.8, w: 0.3, h: 0.1},
          },
        ),
      );
      return getLatestDocument();
    },
    closeStop: (outcome: StopOutcome) =>
      work.commit(closeStop(TARGET.targetId, outcome)),
    async waitForConversions() {
      clock.advanceTime(START_DELAY_MS);
      await waitUntil(() => worker.store.getState().pendingRowIds.length === 0);
    },
    async readPdf(row: {pdf_path: string | null}) {
      const {path} = await fileRepository.loadFile(row.pdf_path ?? '');
      return files.readBytes(path);
    },
  };
}
