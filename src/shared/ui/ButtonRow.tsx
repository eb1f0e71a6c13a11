import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/shared/theme';

/** Buttons side by side, stacked when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
