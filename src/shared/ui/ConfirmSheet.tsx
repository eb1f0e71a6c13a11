import {useTranslation} from '@/shared/i18n';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet, type SheetProps} from './Sheet';

export interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  /** The sheet stays open until the caller clears `isOpen`. */
  onConfirm(): void;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
}

/** A sheet with a cancel and a confirm button. The `danger` tone makes the latter red. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isConfirmDisabled,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet {...sheetProps}>
      {children}
      <ButtonRow>
        <Button
          variant="text"
          label={cancelLabel ?? t('back')}
          onPress={sheetProps.onClose}
        />
        <Button
          variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
          label={confirmLabel}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
