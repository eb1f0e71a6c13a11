import {useState} from 'react';
import {MAX_NOTE_LENGTH} from '@/shared/api/limits';
import {useTranslation} from '@/shared/i18n';
import {isValidNote, normalizeUserText} from '@/shared/lib/userText';
import {ConfirmSheet, TextField} from '@/shared/ui';

interface ExtraPieceSheetProps {
  /** Null while the sheet is closed. */
  code: string | null;
  onClose(): void;
  onConfirm(code: string, note: string): void;
}

/** A note outlives closing the sheet for the same code, so a stray swipe loses nothing. */
export function ExtraPieceSheet({
  code,
  onClose,
  onConfirm,
}: ExtraPieceSheetProps) {
  const {t} = useTranslation('stopFlow');
  const [draft, setDraft] = useState({code, note: ''});
  if (code === null) {
    return null;
  }
  const note = draft.code === code ? draft.note : '';
  const isValid = isValidNote(note);
  const isTooLong = !isValid && normalizeUserText(note) !== '';

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="package-variant-closed-plus"
      title={t('extra.title', {code})}
      description={t('extra.description')}
      confirmLabel={t('extra.confirm')}
      isConfirmDisabled={!isValid}
      onConfirm={() => onConfirm(code, note)}>
      <TextField
        label={t('extra.note')}
        value={note}
        onChangeText={text => setDraft({code, note: text})}
        error={
          isTooLong ? t('extra.tooLong', {maximum: MAX_NOTE_LENGTH}) : null
        }
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
