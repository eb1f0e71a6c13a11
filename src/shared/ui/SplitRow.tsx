import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '@/shared/theme';

/** Places its children at opposite ends of a line, and wraps when they do not fit. */
export function SplitRow({
  style,
  children,
}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
