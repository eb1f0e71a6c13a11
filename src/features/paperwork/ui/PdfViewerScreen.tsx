import {useState} from 'react';
import {View} from 'react-native';
import {
  canCreatePdf,
  findPdfRow,
  getRowTargetId,
} from '@/entities/paperwork/model/pdfJobs';
import {usePdfWorkerState} from '@/entities/paperwork/model/PdfWorkerContext';
import {getTargetName} from '@/entities/paperwork/model/target';
import {ConversionProgress} from '@/entities/paperwork/ui/ConversionProgress';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {useSingleFlight} from '@/shared/lib/useSingleFlight';
import type {ScreenProps} from '@/shared/navigation/routes';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createStyles} from '@/shared/theme';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  Skeleton,
  useToast,
} from '@/shared/ui';
import {usePdfFile} from '../model/usePdfFile';

export function PdfViewerScreen({navigation, route}: ScreenProps<'PdfViewer'>) {
  const {t} = useTranslation(['paperwork', 'common']);
  const styles = useStyles();
  const {pdf, files, externalApps} = usePlatform();
  const showToast = useToast();
  const {runTask} = useSingleFlight();
  const rowId = route.params.id;
  const row = useWork(state => findPdfRow(state, rowId));
  const targetName = useWork(
    state => row && getTargetName(state, getRowTargetId(row)),
  );
  const progress = usePdfWorkerState(({active}) =>
    active?.rowId === rowId ? active.progress : 0,
  );
  const {value: file, hasFailed, retryLoad} = usePdfFile(rowId);
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const isGenerated = row?.pdf_path !== null;
  const isConvertible = useWork(state => row && canCreatePdf(state, row));
  const missingPdfKey = isConvertible
    ? 'viewer.conversionFailed'
    : 'viewer.madeElsewhere';
  const header = (
    <Header
      title={targetName ?? t('viewer.title')}
      subtitle={file?.fileName}
      onBack={navigation.goBack}
    />
  );

  if (hasFailed) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('viewer.failedTitle')}
          description={t(isGenerated ? 'viewer.downloadFailed' : missingPdfKey)}
          action={{label: t('common:retry'), onPress: retryLoad}}
        />
      </Screen>
    );
  }
  if (file === null) {
    return (
      <Screen
        header={header}
        footer={!isGenerated && <ConversionProgress progress={progress} />}>
        <Skeleton />
      </Screen>
    );
  }

  const sharePdf = () =>
    runTask(() =>
      externalApps
        .sharePdf(file.path, file.fileName)
        .catch(() => showToast(t('viewer.shareFailed'), 'danger')),
    );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          icon="share-variant"
          label={t('viewer.share')}
          onPress={sharePdf}
        />
      }>
      {hasDisplayFailed ? (
        <EmptyState
          icon="file-eye-outline"
          tone="warning"
          title={t('viewer.failedTitle')}
          description={t('viewer.displayFailed')}
        />
      ) : (
        <View style={styles.viewer}>
          <pdf.PdfView
            uri={files.getUri(file.path)}
            onError={() => setHasDisplayFailed(true)}
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  viewer: {flex: 1, backgroundColor: colors.inset},
}));
