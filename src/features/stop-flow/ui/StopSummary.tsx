import {PaperworkPanel} from '@/entities/paperwork/ui/PaperworkPanel';
import {OpenReceiptButton} from '@/entities/piece/ui/OpenReceiptButton';
import {ReceiptLineList} from '@/entities/piece/ui/ReceiptLineList';
import {STOP_STATUS_APPEARANCE} from '@/entities/stop/ui/stopAppearance';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Screen, SummaryCard} from '@/shared/ui';
import {getStopProgress} from '../model/stopProgress';
import {StopFacts} from './StopFacts';
import {StopHeader} from './StopHeader';

/** A closed stop: read-only, except that it accepts late paperwork. */
export function StopSummary({stop}: {stop: Stop}) {
  const {t} = useTranslation('stop');
  const work = useWork(state => state);

  return (
    <Screen
      isScrollable={false}
      header={<StopHeader stop={stop} />}
      footer={<OpenReceiptButton sourceId={stop.id} />}>
      <ReceiptLineList sourceId={stop.id}>
        <SummaryCard
          {...STOP_STATUS_APPEARANCE[stop.status]}
          title={t(`status.${stop.status}`)}
          description={stop.address}
        />
        <StopFacts
          progress={getStopProgress(work, stop)}
          refusalReason={stop.refusal_reason}
        />
        <PaperworkPanel targetType="stop" targetId={stop.id} />
      </ReceiptLineList>
    </Screen>
  );
}
