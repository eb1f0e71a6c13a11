import {StyleSheet, View} from 'react-native';
import type {PaperworkDoc, UploadState} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {StatusBadge, type StatusAppearance} from '@/shared/ui';
import {useUploadState} from '../model/useUploadState';

const UPLOAD_APPEARANCE: Record<UploadState, StatusAppearance> = {
  local: {icon: 'cellphone', tone: 'neutral'},
  uploading: {icon: 'cloud-upload', tone: 'info'},
  uploaded: {icon: 'cloud-check', tone: 'success'},
  failed: {icon: 'cloud-alert', tone: 'danger'},
};

export function DocumentBadges({document}: {document: PaperworkDoc}) {
  const {t} = useTranslation('paperwork');
  const uploadState = useUploadState(document);

  return (
    <View style={styles.badges}>
      {document.stamped && (
        <StatusBadge
          icon="check-decagram"
          tone="success"
          label={t('stamped')}
        />
      )}
      <StatusBadge
        {...UPLOAD_APPEARANCE[uploadState]}
        label={t(`uploadState.${uploadState}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
