import {View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {createStyles, radii, spacing} from '@/shared/theme';
import {Card} from './Card';

/** Placeholder cards for a list that is loading. */
export function Skeleton() {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}>
      {[1, 0.7, 0.4].map(opacity => (
        <Card key={opacity} style={{opacity}}>
          <View style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.detailLine]} />
            </View>
          </View>
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  list: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  lines: {flex: 1, gap: spacing.sm},
  line: {height: 12, borderRadius: radii.pill, backgroundColor: colors.inset},
  titleLine: {width: '55%'},
  detailLine: {width: '30%'},
}));
