import {useState} from 'react';
import {setLineQuantity} from '@/entities/packing-order/model/lineActions';
import {
  getQuantity,
  getQuantityRange,
  isValidQuantity,
  parseQuantity,
  type PackingPhase,
} from '@/entities/packing-order/model/quantities';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {useCommit} from '@/entities/work/model/useCommit';
import type {PackingLine} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Button, ConfirmSheet, TextField} from '@/shared/ui';

interface QuantitySheetProps {
  line: PackingLine;
  phase: PackingPhase;
  onClose(): void;
}

export function QuantitySheet({line, phase, onClose}: QuantitySheetProps) {
  const {t} = useTranslation('packing');
  const commit = useCommit();
  const [text, setText] = useState(String(getQuantity(line, phase)));
  const {min, max} = getQuantityRange(line, phase);
  const quantity = parseQuantity(text);
  const isValid = isValidQuantity(line, phase, quantity);

  async function saveQuantity(value: number) {
    if (await commit(setLineQuantity(line.id, phase, value))) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="package-variant-closed"
      title={normalizeBarcode(line.sku)}
      description={t(`quantity.limit.${phase}`, {max})}
      confirmLabel={t('quantity.save')}
      isConfirmDisabled={!isValid}
      onConfirm={() => saveQuantity(quantity)}>
      <TextField
        label={t(`quantity.label.${phase}`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isValid && saveQuantity(quantity)}
        error={isValid ? null : t('quantity.invalid', {min, max})}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      {max > 0 && (
        <Button
          variant="tonal"
          icon="check-all"
          label={t(`quantity.all.${phase}`, {max})}
          onPress={() => saveQuantity(max)}
        />
      )}
    </ConfirmSheet>
  );
}
