import {useState} from 'react';
import {MAX_NOTE_LENGTH, MIN_REASON_LENGTH} from '@/shared/api/limits';
import {useTranslation} from '@/shared/i18n';
import {
  countCodePoints,
  isValidReason,
  normalizeUserText,
} from '@/shared/lib/userText';
import {Chip, ChipGroup} from './Chip';
import {ConfirmSheet, type ConfirmSheetProps} from './ConfirmSheet';
import {Text} from './Text';
import {TextField} from './TextField';

interface ReasonSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isConfirmDisabled'
> {
  presets: string[];
  /** Receives a trimmed reason of valid length. */
  onConfirm(reason: string): void;
}

/** Asks for a required reason. The input outlives closing the sheet, so a stray swipe loses nothing. */
export function ReasonSheet({
  presets,
  onConfirm,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const {t} = useTranslation();
  const [selectedPreset, setSelectedPreset] = useState<string | null>(null);
  const [details, setDetails] = useState('');
  const reason = [selectedPreset, normalizeUserText(details)]
    .filter(Boolean)
    .join(': ');
  const isValid = isValidReason(reason);
  const hintKey =
    countCodePoints(reason) > MAX_NOTE_LENGTH ? 'tooLong' : 'required';

  return (
    <ConfirmSheet
      {...sheetProps}
      isConfirmDisabled={!isValid}
      onConfirm={() => onConfirm(reason)}>
      {children}
      <ChipGroup label={sheetProps.title}>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={preset}
            isSelected={preset === selectedPreset}
            onPress={() =>
              setSelectedPreset(preset === selectedPreset ? null : preset)
            }
          />
        ))}
      </ChipGroup>
      <TextField
        isLabelInside
        label={t('reason.details')}
        value={details}
        onChangeText={setDetails}
        returnKeyType="done"
      />
      {/* The hint stays when the reason is valid, so that the chips do not move after a tap. */}
      <Text variant="detail" color="textSecondary">
        {t(`reason.${hintKey}`, {
          minimum: MIN_REASON_LENGTH,
          maximum: MAX_NOTE_LENGTH,
        })}
      </Text>
    </ConfirmSheet>
  );
}
