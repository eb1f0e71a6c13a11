import {useNavigation} from '@react-navigation/native';
import {PaperworkPanel} from '@/entities/paperwork/ui/PaperworkPanel';
import {SeatBadge} from '@/entities/piece/ui/SeatBadge';
import {STOP_STATUS_APPEARANCE} from '@/entities/stop/ui/stopAppearance';
import {findReceipt} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {ReceiptLine, Stop} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {
  Button,
  Icon,
  ListRow,
  Screen,
  SectionLabel,
  SummaryCard,
  VirtualCardList,
} from '@/shared/ui';
import {getStopProgress} from '../model/stopProgress';
import {StopFacts} from './StopFacts';
import {StopHeader} from './StopHeader';

const LINE_APPEARANCE = {
  confirmed: {name: 'check-circle', color: 'success'},
  extra: {name: 'plus-circle', color: 'info'},
  short: {name: 'alert-circle', color: 'warning'},
  returned: {name: 'close-circle', color: 'danger'},
  not_collected: {name: 'close-circle', color: 'danger'},
} as const;

/** A closed stop: read-only, except that it accepts late paperwork. */
export function StopSummary({stop}: {stop: Stop}) {
  const {t} = useTranslation(['stopFlow', 'stop']);
  const navigation = useNavigation();
  const work = useWork(state => state);
  const receipt = findReceipt(work, stop.id);
  const lines = receipt?.lines ?? [];

  function renderLine(line: ReceiptLine) {
    return (
      <ListRow
        leading={<Icon {...LINE_APPEARANCE[line.status]} />}
        titleVariant="code"
        title={line.code}
        subtitle={joinDetails(
          t(`lineStatus.${line.status}`),
          line.description,
          line.note,
        )}
        trailing={line.seat_label ? <SeatBadge label={line.seat_label} /> : null}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<StopHeader stop={stop} />}
      footer={
        receipt && (
          <Button
            icon="receipt-text-outline"
            label={t('summary.openReceipt')}
            onPress={() =>
              navigation.navigate('PdfViewer', {source: 'receipt', id: receipt.id})
            }
          />
        )
      }>
      <VirtualCardList
        items={lines}
        getKey={(_line, index) => String(index)}
        renderRow={renderLine}
        header={
          <>
            <SummaryCard
              {...STOP_STATUS_APPEARANCE[stop.status]}
              title={t(`stop:status.${stop.status}`)}
              description={stop.address}
            />
            <StopFacts
              progress={getStopProgress(work, stop)}
              refusalReason={stop.refusal_reason}
            />
            <PaperworkPanel targetType="stop" targetId={stop.id} />
            {lines.length > 0 && <SectionLabel>{t('facts.pieces')}</SectionLabel>}
          </>
        }
      />
    </Screen>
  );
}
