import {useNavigation} from '@react-navigation/native';
import {findReceipt} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {Button} from '@/shared/ui';

/** Disabled when dispatch closed `sourceId` itself, which leaves no receipt. */
export function OpenReceiptButton({sourceId}: {sourceId: string}) {
  const {t} = useTranslation('stopFlow');
  const navigation = useNavigation();
  const id = useWork(state => findReceipt(state, sourceId)?.id);

  return (
    <Button
      icon="receipt-text-outline"
      label={t(id ? 'summary.openReceipt' : 'summary.noReceipt')}
      isDisabled={!id}
      onPress={() => id && navigation.navigate('PdfViewer', {id})}
    />
  );
}
