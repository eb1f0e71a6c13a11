import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {listDocuments} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {CardList, IconTile, ListRow, SectionLabel} from '@/shared/ui';
import type {PaperworkTarget} from '../model/target';
import {usePageCapture} from '../model/usePageCapture';
import {CaptureBanner} from './CaptureBanner';
import {DocumentCard} from './DocumentCard';

/** Lists a stop's or packing order's documents and offers the ways to add one. It has no heading and does not scroll. */
export function PaperworkPanel({targetType, targetId}: PaperworkTarget) {
  const {t} = useTranslation('paperwork');
  const navigation = useNavigation();
  const target = {targetType, targetId};
  const documents = useWork(
    useShallow(state => listDocuments(state, targetId)),
  );
  const {scanDocument, isCapturing, failure} = usePageCapture(target, null);
  const unsignedDocumentId = documents
    .filter(({stamped}) => !stamped)
    .at(-1)?.id;

  return (
    <View style={styles.panel}>
      {documents.map(document => (
        <DocumentCard key={document.id} document={document} />
      ))}
      <SectionLabel>{t('add')}</SectionLabel>
      <CardList>
        <ListRow
          hasChevron
          leading={<IconTile icon="draw" />}
          title={t('addSignature')}
          subtitle={t('addSignatureDetail')}
          onPress={() =>
            navigation.navigate('Signature', {
              ...target,
              documentId: unsignedDocumentId,
            })
          }
        />
        <View>
          {/* The message appears at the tapped row, which is in view however long the list is. */}
          {(isCapturing || failure !== null) && (
            <View style={styles.message}>
              <CaptureBanner isCapturing={isCapturing} failure={failure} />
            </View>
          )}
          <ListRow
            hasChevron
            leading={<IconTile icon="line-scan" />}
            title={t('scanDocument')}
            subtitle={t('scanDocumentDetail')}
            onPress={scanDocument}
          />
        </View>
        <ListRow
          hasChevron
          leading={<IconTile icon="camera" />}
          title={t('takePhoto')}
          subtitle={t('takePhotoDetail')}
          onPress={() => navigation.navigate('PhotoCapture', target)}
        />
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md},
  message: {padding: spacing.md, paddingBottom: 0},
});
