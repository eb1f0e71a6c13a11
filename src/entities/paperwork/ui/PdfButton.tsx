import {useNavigation} from '@react-navigation/native';
import type {PaperworkDoc} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Banner, Button} from '@/shared/ui';
import {usePdfConversion} from '../model/usePdfConversion';
import {ConversionProgress} from './ConversionProgress';

/** Offers Convert to PDF, shows its progress, and then opens the PDF. */
export function PdfButton({
  document,
  variant,
}: {
  document: PaperworkDoc;
  variant: 'primary' | 'tonal';
}) {
  const {t} = useTranslation('paperwork');
  const navigation = useNavigation();
  const {convertToPdf, progress, failure} = usePdfConversion(document.id);

  if (document.pdf_path !== null) {
    return (
      <Button
        variant={variant}
        icon="file-eye-outline"
        label={t('openPdf')}
        onPress={() => navigation.navigate('PdfViewer', {id: document.id})}
      />
    );
  }
  if (document.page_paths.length === 0) {
    return null;
  }
  if (progress !== null) {
    return <ConversionProgress progress={progress} />;
  }
  return (
    <>
      {failure && <Banner tone="danger" message={t(`failure.${failure}`)} />}
      <Button
        variant={variant}
        icon="file-pdf-box"
        label={t('convert')}
        onPress={convertToPdf}
      />
    </>
  );
}
