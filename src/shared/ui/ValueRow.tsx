import {StyleSheet} from 'react-native';
import {spacing, type ColorName} from '@/shared/theme';
import {SplitRow} from './SplitRow';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A line of a summary, inside a `CardList`. */
export function ValueRow({label, value, valueColor}: ValueRowProps) {
  return (
    <SplitRow style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" color={valueColor}>
        {value}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 13},
});
