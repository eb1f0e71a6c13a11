import {act, renderHook} from '@testing-library/react-native';
import {FileProvider} from '@/entities/file/model/FileContext';
import {WorkProvider} from '@/entities/work/model/WorkContext';
import {PlatformProvider} from '@/shared/platform/PlatformContext';
import {ToastProvider} from '@/shared/ui';
import {encodeDataUri} from '../../../../dev/fakes/dataUri';
import {startPaperworkPhone} from '../../../../dev/testing/startPaperworkPhone';
import {usePageCapture} from './usePageCapture';

test('a recapture with an unreadable page keeps the earlier pages', async () => {
  const phone = await startPaperworkPhone();
  const draft = await phone.scanDocument(2);
  const {work, fileRepository} = phone.getCore();
  const pageUri = encodeDataUri(
    await phone.platform.files.readBytes(
      fileRepository.findFile(draft.page_paths[0]).path,
    ),
  );
  const platform = {
    ...phone.platform,
    documentScanner: {scanPages: async () => [pageUri, 'corrupt']},
    imageResizer: {
      resizeToJpeg: async uri =>
        uri === pageUri ? uri : Promise.reject(new Error('Not an image')),
    },
  };
  const wrapper = ({children}) => (
    <PlatformProvider value={platform}>
      <ToastProvider>
        <WorkProvider value={work}>
          <FileProvider value={fileRepository}>{children}</FileProvider>
        </WorkProvider>
      </ToastProvider>
    </PlatformProvider>
  );
  const {result} = await renderHook(
    () => usePageCapture({targetType: 'stop', targetId: 'stop'}, draft.id),
    {wrapper},
  );

  await act(() => result.current.scanDocument());

  expect(phone.getState().drafts).toMatchObject([
    draft,
    {page_paths: [expect.any(String)]},
  ]);
});
