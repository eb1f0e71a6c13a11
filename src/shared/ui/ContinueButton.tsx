import {StyleSheet} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {radii, touchTarget} from '@/shared/theme';
import {Button} from './Button';

interface ContinueButtonProps {
  isStepDone: boolean;
  /** Says what the driver leaves undone: "Continue with 1 missing". */
  unfinishedLabel: string;
  doneLabel?: string;
  onPress(): void;
}

/** A step's main action. It keeps its size, but loses emphasis while the step is unfinished. */
export function ContinueButton({
  isStepDone,
  unfinishedLabel,
  doneLabel,
  onPress,
}: ContinueButtonProps) {
  const {t} = useTranslation();

  return (
    <Button
      variant={isStepDone ? 'primary' : 'tonal'}
      label={isStepDone ? (doneLabel ?? t('continue')) : unfinishedLabel}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {minHeight: touchTarget.primary, borderRadius: radii.card},
});
