import {StyleSheet, View} from 'react-native';
import {radii, useTheme, type ColorName} from '@/shared/theme';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the count always appears as text beside it. */
export function ProgressBar({
  value,
  total,
  color = 'progress',
  trackColor = 'inset',
}: ProgressBarProps) {
  const {colors} = useTheme();
  const percent = total > 0 ? Math.min(100, (100 * value) / total) : 0;

  return (
    <View
      aria-hidden
      style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: radii.pill}});
