import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {removePage} from '@/entities/paperwork/model/documentActions';
import {
  getTargetName,
  type PaperworkTarget,
} from '@/entities/paperwork/model/target';
import {usePageCapture} from '@/entities/paperwork/model/usePageCapture';
import {CaptureBanner} from '@/entities/paperwork/ui/CaptureBanner';
import {PdfButton} from '@/entities/paperwork/ui/PdfButton';
import {isDraft} from '@/entities/work/model/selectors';
import {useCommit} from '@/entities/work/model/useCommit';
import {useWork} from '@/entities/work/model/WorkContext';
import {getDocumentTargetId} from '@/entities/work/model/workState';
import type {PaperworkDoc} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Button,
  ConfirmSheet,
  Header,
  listContentStyle,
  Screen,
  Sheet,
} from '@/shared/ui';
import {DocumentPageItem} from './DocumentPageItem';
import {DocumentSummary} from './DocumentSummary';

export function DocumentDetails({document}: {document: PaperworkDoc}) {
  const {t} = useTranslation('paperwork');
  const navigation = useNavigation();
  const commit = useCommit();
  const target: PaperworkTarget = {
    targetType: document.stop_id === null ? 'packing_order' : 'stop',
    targetId: getDocumentTargetId(document),
  };
  const targetName = useWork(state => getTargetName(state, target.targetId));
  const {scanDocument, isCapturing, failure} = usePageCapture(
    target,
    document.id,
  );
  const [isRecapturing, setIsRecapturing] = useState(false);
  const [removedPageId, setRemovedPageId] = useState<string | null>(null);
  const isLastPage = document.page_paths.length === 1;
  // A failed upload can leave a document without pages.
  const hasPages = document.page_paths.length > 0;

  function openCapture(screen: 'Signature' | 'PhotoCapture') {
    setIsRecapturing(false);
    navigation.navigate(screen, {...target, documentId: document.id});
  }

  // iOS cannot present the scanner while the sheet's view controller is being dismissed.
  async function scanAgain() {
    await scanDocument();
    setIsRecapturing(false);
  }

  async function confirmRemoval(pageId: string) {
    setRemovedPageId(null);
    if ((await commit(removePage(document.id, pageId))) && isLastPage) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t(`kind.${document.kind}`)}
          subtitle={targetName}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <CaptureBanner isCapturing={isCapturing} failure={failure} />
          {hasPages && document.stamped && (
            <PdfButton document={document} variant="primary" />
          )}
          {hasPages && !document.stamped && (
            <Button
              icon="draw"
              label={t('addSignature')}
              onPress={() => openCapture('Signature')}
            />
          )}
          <Button
            variant={hasPages ? 'text' : 'primary'}
            label={t('document.recapture')}
            onPress={() => setIsRecapturing(true)}
          />
        </>
      }>
      <FlashList
        data={document.page_paths}
        extraData={document}
        keyExtractor={pageId => pageId}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.summary}>
            <DocumentSummary document={document} />
          </View>
        }
        renderItem={({item: pageId, index}) => (
          <DocumentPageItem
            document={document}
            pageIndex={index}
            onRemove={() => setRemovedPageId(pageId)}
          />
        )}
      />
      {removedPageId !== null && (
        <ConfirmSheet
          isOpen
          icon="trash-can-outline"
          tone="danger"
          title={t('document.removeTitle', {
            number: document.page_paths.indexOf(removedPageId) + 1,
          })}
          description={t(
            isLastPage
              ? 'document.removeLastDescription'
              : 'document.removeDescription',
          )}
          confirmLabel={t('document.remove')}
          onClose={() => setRemovedPageId(null)}
          onConfirm={() => confirmRemoval(removedPageId)}
        />
      )}
      <Sheet
        isOpen={isRecapturing}
        icon="file-replace-outline"
        title={t('document.recaptureTitle')}
        description={t(
          isDraft(document)
            ? 'document.recaptureDraftDescription'
            : 'document.recaptureDescription',
        )}
        onClose={() => setIsRecapturing(false)}>
        <View style={styles.options}>
          {document.stamped && (
            <Button
              variant="tonal"
              icon="draw"
              label={t('document.signAgain')}
              onPress={() => openCapture('Signature')}
            />
          )}
          <Button
            variant="tonal"
            icon="line-scan"
            label={t('document.scanAgain')}
            isBusy={isCapturing}
            onPress={scanAgain}
          />
          <Button
            variant="tonal"
            icon="camera"
            label={t('document.photographAgain')}
            onPress={() => openCapture('PhotoCapture')}
          />
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md, marginBottom: spacing.xs},
  options: {gap: spacing.sm},
});
