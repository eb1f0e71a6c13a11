import {listDocuments} from '@/entities/work/model/selectors';
import {
  buildDocument,
  buildStop,
  buildWorkState,
  runAction,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {
  addPages,
  removePage,
  setDocumentKind,
  stampDocument,
} from './documentActions';

const SIGNATURE = {
  signerName: 'J. Okafor',
  fileId: 'signature',
  box: {page: 0, x: 0.5, y: 0.8, w: 0.4, h: 0.1},
};

const buildPages = (overrides = {}) => ({
  target: {targetType: 'stop', targetId: 'stop'},
  source: 'scanner',
  pageIds: ['new-page'],
  replacedId: null,
  ...overrides,
});

const buildStateWithDocument = overrides =>
  buildWorkState({paperwork_docs: [buildDocument(overrides)]});

test.each([
  ['delivery', 'pod'],
  ['pickup', 'bol'],
])('a scan at a %s starts as a %s draft', (stopKind, kind) => {
  const work = buildWorkState({stops: [buildStop({kind: stopKind})]});

  const {state} = runAction(work, addPages(buildPages()));

  expect(listDocuments(state, 'stop')).toMatchObject([
    {kind, upload_state: 'local'},
  ]);
});

test('pages past the limit continue in a second document', () => {
  const pageIds = Array.from({length: 32}, (_, index) => `page-${index}`);

  const {state} = runAction(buildWorkState(), addPages(buildPages({pageIds})));

  expect(
    listDocuments(state, 'stop').map(({page_paths}) => page_paths),
  ).toEqual([pageIds.slice(0, 30), pageIds.slice(30)]);
});

test('stamping a draft sends it under its own id and kind', () => {
  const work = buildStateWithDocument({upload_state: 'local', kind: 'bol'});

  const {result} = runAction(
    work,
    stampDocument(buildPages({replacedId: 'document'}), SIGNATURE),
  );

  expect(result.operations).toMatchObject([
    {
      op: 'insert',
      payload: {
        id: 'document',
        kind: 'bol',
        stamped: true,
        signature_box: SIGNATURE.box,
        signed_at: TEST_TIME,
        supersedes_id: null,
      },
    },
  ]);
});

test('signing a stamped document again supersedes it and leaves it unchanged', () => {
  const work = buildStateWithDocument({stamped: true, signer_name: 'First'});

  const {state} = runAction(
    work,
    stampDocument(buildPages({replacedId: 'document'}), SIGNATURE),
  );

  expect(listDocuments(state, 'stop')).toMatchObject([
    {supersedes_id: 'document', signer_name: 'J. Okafor'},
  ]);
  expect(state.documents.get('document')).toEqual(
    work.documents.get('document'),
  );
});

test('a signature is sent although dispatch removed its stop meanwhile', () => {
  const {result} = runAction(
    buildWorkState({stops: []}),
    stampDocument(buildPages(), SIGNATURE),
  );

  expect(result.operations).toMatchObject([
    {payload: {stop_id: 'stop', stamped: true}},
  ]);
});

test('removing a page keeps the others in order', () => {
  const work = buildStateWithDocument({
    upload_state: 'local',
    page_paths: ['a', 'b', 'c'],
  });

  const {state} = runAction(work, removePage('document', 'b'));

  expect(state.documents.get('document').page_paths).toEqual(['a', 'c']);
});

test('removing the last page deletes the draft', () => {
  const work = buildStateWithDocument({upload_state: 'local'});

  const {state} = runAction(work, removePage('document', 'page'));

  expect(listDocuments(state, 'stop')).toEqual([]);
});

test.each([
  ['removePage', removePage('document', 'page')],
  ['setDocumentKind', setDocumentKind('document', 'other')],
])('%s does not change a sent document', (_, action) => {
  expect(runAction(buildStateWithDocument(), action).result).toEqual({
    operations: [],
  });
});
