import {useTranslation} from '@/shared/i18n';
import {CardList, ValueRow} from '@/shared/ui';
import {usePackingLines} from '../model/usePackingLines';

interface PackingFactsProps {
  packingOrderId: string;
  shortPackReason: string | null;
}

/** The record of a packing order, before and after Confirm. */
export function PackingFacts({
  packingOrderId,
  shortPackReason,
}: PackingFactsProps) {
  const {t} = useTranslation('packing');
  const {expectedCount, receivedCount, packedCount} =
    usePackingLines(packingOrderId);

  return (
    <CardList>
      <ValueRow
        label={t('facts.received')}
        value={t('countOf', {value: receivedCount, total: expectedCount})}
      />
      <ValueRow
        label={t('facts.packed')}
        value={t('countOf', {value: packedCount, total: expectedCount})}
        valueColor={shortPackReason ? 'warning' : 'text'}
      />
      {shortPackReason && (
        <ValueRow label={t('facts.reason')} value={shortPackReason} />
      )}
    </CardList>
  );
}
