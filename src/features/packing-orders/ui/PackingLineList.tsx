import {useState} from 'react';
import type {PackingPhase} from '@/entities/packing-order/model/quantities';
import {ScanPanel} from '@/entities/scan/ui/ScanPanel';
import type {PackingLine} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Text, VirtualCardList} from '@/shared/ui';
import {usePackingScanning} from '../model/usePackingScanning';
import {PackingLineRow} from './PackingLineRow';
import {QuantitySheet} from './QuantitySheet';

interface PackingLineListProps {
  packingOrderId: string;
  lines: readonly PackingLine[];
  phase: PackingPhase;
  isPaused: boolean;
}

/** Stays mounted from Receive to Pack, so that a label still in view is not read again as packed. */
export function PackingLineList({
  packingOrderId,
  lines,
  phase,
  isPaused,
}: PackingLineListProps) {
  const {t} = useTranslation('packing');
  const {feedback, submitScan} = usePackingScanning(packingOrderId, phase);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = lines.find(line => line.id === editedLineId);

  return (
    <>
      <VirtualCardList
        items={lines}
        getKey={line => line.id}
        renderRow={line => (
          <PackingLineRow line={line} phase={phase} onEdit={setEditedLineId} />
        )}
        header={
          <ScanPanel
            feedback={feedback}
            isPaused={isPaused || editedLine !== undefined}
            onScan={submitScan}
          />
        }
        footer={
          <Text isCentered variant="detail" color="textSecondary">
            {t(lines.length > 0 ? 'quantity.hint' : 'noLines')}
          </Text>
        }
      />
      {editedLine && (
        <QuantitySheet
          line={editedLine}
          phase={phase}
          onClose={() => setEditedLineId(null)}
        />
      )}
    </>
  );
}
