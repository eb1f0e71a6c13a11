import {StyleSheet, View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {spacing, touchTarget} from '@/shared/theme';
import {ProgressBar, Text} from '@/shared/ui';

/** `progress` is a fraction from 0 to 1. */
export function ConversionProgress({progress}: {progress: number}) {
  const {t} = useTranslation('paperwork');
  const percent = Math.round(100 * progress);
  const label = t('converting', {percent});

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.container}>
      <Text isCentered variant="detailStrong" color="accent">
        {label}
      </Text>
      <ProgressBar value={progress} total={1} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.minimum,
  },
});
