import {useFileRepository} from '@/entities/file/model/FileContext';
import {stampDocument} from '@/entities/paperwork/model/documentActions';
import {saveDrawing} from '@/entities/paperwork/model/pageFiles';
import type {PaperworkTarget} from '@/entities/paperwork/model/target';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import type {SignatureBox} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {useSingleFlight} from '@/shared/lib/useSingleFlight';
import {normalizeUserText} from '@/shared/lib/userText';
import type {Drawing} from '@/shared/pdf/drawing';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {useToast} from '@/shared/ui';
import type {SignaturePages} from './useSignaturePages';

export interface StampInput {
  target: PaperworkTarget;
  replacedId: string | null;
  content: SignaturePages;
  signerName: string;
  signature: Drawing;
  box: SignatureBox;
}

/** After a failure the driver sees a message and keeps the signature, so Stamp can be pressed again. */
export function useStamp(onStamped: () => void) {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const fileRepository = useFileRepository();
  const workStore = useWorkStore();
  const showToast = useToast();
  const {runTask, isRunning} = useSingleFlight();

  async function saveStampedDocument({
    target,
    replacedId,
    content,
    signerName,
    signature,
    box,
  }: StampInput) {
    const pageIds =
      content.source === 'scanner'
        ? content.pageIds
        : await Promise.all(
            content.pages.map(page => saveDrawing(fileRepository, page)),
          );
    const fileId = await saveDrawing(fileRepository, signature);
    await workStore.commit(
      stampDocument(
        {target, source: content.source, pageIds, replacedId},
        {signerName: normalizeUserText(signerName), fileId, box},
      ),
    );
  }

  const stampSignature = (input: StampInput) =>
    runTask(async () => {
      try {
        await saveStampedDocument(input);
      } catch {
        showToast(t('saveFailed'), 'danger');
        return;
      }
      haptics.vibrate('success');
      onStamped();
    });

  return {stampSignature, isStamping: isRunning};
}
