import type {PropsWithChildren} from 'react';
import {findReceipt} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {ReceiptLine} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {Icon, ListRow, SectionLabel, Text, VirtualCardList} from '@/shared/ui';
import {SeatBadge} from './SeatBadge';

const LINE_ICONS = {
  confirmed: {name: 'check-circle', color: 'success'},
  extra: {name: 'plus-circle', color: 'info'},
  short: {name: 'alert-circle', color: 'warning'},
  returned: {name: 'close-circle', color: 'danger'},
  not_collected: {name: 'close-circle', color: 'danger'},
} as const;

/** The receipt lines of a closed stop or packing order, below `children`. */
export function ReceiptLineList({
  sourceId,
  children,
}: PropsWithChildren<{sourceId: string}>) {
  const {t} = useTranslation('stopFlow');
  const receipt = useWork(state => findReceipt(state, sourceId));
  const lines = receipt?.lines ?? [];

  function renderLine(line: ReceiptLine) {
    return (
      <ListRow
        leading={<Icon {...LINE_ICONS[line.status]} />}
        titleVariant="code"
        title={line.code}
        subtitle={joinDetails(
          t(`lineStatus.${line.status}`),
          line.description,
          line.note,
        )}
        trailing={
          receipt?.source_type === 'packing_order' ? (
            <Text variant="bodyStrong">{`× ${line.quantity}`}</Text>
          ) : (
            line.seat_label !== null && <SeatBadge label={line.seat_label} />
          )
        }
      />
    );
  }

  return (
    <VirtualCardList
      items={lines}
      getKey={(_line, index) => String(index)}
      renderRow={renderLine}
      header={
        <>
          {children}
          {lines.length > 0 && <SectionLabel>{t('facts.pieces')}</SectionLabel>}
        </>
      }
    />
  );
}
