import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyles, radii, spacing, touchTarget} from '@/shared/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a `ChipGroup`. */
export function Chip({label, count, isSelected, onPress}: ChipProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text color={isSelected ? 'onPrimary' : 'textSecondary'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** A wrapping, single-choice row of chips. `label` is its accessible name. */
export function ChipGroup({
  label,
  children,
}: PropsWithChildren<{label: string}>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: {
    maxWidth: '100%',
    minHeight: touchTarget.minimum,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
