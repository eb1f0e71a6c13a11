import {useWindowDimensions, View} from 'react-native';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {createStyles, fonts, radii, spacing, touchTarget} from '@/shared/theme';
import {HeaderText} from './Header';
import {Touchable} from './Touchable';

// An upper estimate for the caption font, to decide without a layout pass whether all labels fit.
const CHARACTER_WIDTH = 6.4;

interface StepIndicatorProps {
  labels: string[];
  currentIndex: number;
  /** Steps up to this index can be opened. */
  reachedIndex: number;
  onSelect(index: number): void;
}

/** A `Header` child. Where the labels do not fit, it names only the current step. */
export function StepIndicator({
  labels,
  currentIndex,
  reachedIndex,
  onSelect,
}: StepIndicatorProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const requiredWidth = labels
    .map(label => label.length * CHARACTER_WIDTH * fontScale + spacing.xs)
    .reduce(
      (sum, labelWidth) => sum + Math.max(labelWidth, touchTarget.minimum),
      0,
    );
  const showsLabels = requiredWidth <= width - 2 * spacing.lg;

  return (
    <View style={styles.indicator}>
      <View role="tablist" style={styles.steps}>
        {labels.map((label, index) => (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={index === currentIndex}
            disabled={index > reachedIndex}
            onPress={() => onSelect(index)}
            style={styles.step}>
            <View
              style={[styles.bar, index <= reachedIndex && styles.reachedBar]}
            />
            {showsLabels && (
              <HeaderText
                variant="caption"

                style={index === currentIndex && styles.currentLabel}>
                {label}
              </HeaderText>
            )}
          </Touchable>
        ))}
      </View>
      {!showsLabels && (
        <View style={styles.summary}>
          <HeaderText
            variant="label"

            numberOfLines={1}>
            {joinDetails(
              labels[currentIndex],
              t('stepPosition', {
                position: currentIndex + 1,
                total: labels.length,
              }),
            )}
          </HeaderText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  indicator: {marginTop: -spacing.sm, marginBottom: -spacing.md},
  // The gaps are padding, so that six steps are each a full touch target at 320 dp.
  steps: {flexDirection: 'row', marginHorizontal: -spacing.xs / 2},
  step: {
    flexGrow: 1,
    gap: 6,
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.xs / 2,
    paddingTop: spacing.md,
  },
  bar: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  reachedBar: {backgroundColor: colors.onHeader},
  currentLabel: {fontFamily: fonts.bold},
  summary: {
    position: 'absolute',
    top: spacing.xl,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
}));
