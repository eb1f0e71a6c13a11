import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {stepLineQuantity} from '@/entities/packing-order/model/lineActions';
import {
  getQuantity,
  getQuantityRange,
  type PackingPhase,
} from '@/entities/packing-order/model/quantities';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {useCommit} from '@/entities/work/model/useCommit';
import type {PackingLine} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createStyles, radii, spacing, touchTarget} from '@/shared/theme';
import {Icon, IconButton, ProgressBar, Text, Touchable} from '@/shared/ui';

const MIN_TEXT_WIDTH = 120;

interface PackingLineRowProps {
  line: PackingLine;
  phase: PackingPhase;
  onEdit(lineId: string): void;
}

export const PackingLineRow = memo(function PackingLineRow({
  line,
  phase,
  onEdit,
}: PackingLineRowProps) {
  const {t} = useTranslation('packing');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const commit = useCommit();
  const {haptics} = usePlatform();
  const code = normalizeBarcode(line.sku);
  const quantity = getQuantity(line, phase);
  const total = line.qty_expected;
  const {min, max} = getQuantityRange(line, phase);

  function stepQuantity(delta: 1 | -1) {
    haptics.vibrate('selection');
    commit(stepLineQuantity(line.id, phase, delta));
  }

  return (
    <View style={styles.row}>
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="code">{code}</Text>
        {line.description ? (
          <Text variant="detail" color="textSecondary">
            {line.description}
          </Text>
        ) : null}
        {max < total && (
          <Text variant="detailStrong" color="warning">
            {t('progress.receive', {value: max, total})}
          </Text>
        )}
        <View style={styles.progress}>
          <ProgressBar value={quantity} total={total} />
        </View>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('quantity.decrease', {code})}
          background="accentTint"
          isDisabled={quantity <= min}
          onPress={() => stepQuantity(-1)}
        />
        <Touchable
          aria-label={t('quantity.edit', {code, value: quantity, total})}
          onPress={() => onEdit(line.id)}
          style={styles.quantity}>
          <Text variant="bodyStrong">{`${quantity} / ${total}`}</Text>
        </Touchable>
        {quantity >= total ? (
          <View style={styles.done}>
            <Icon name="check" color="success" />
          </View>
        ) : (
          <IconButton
            icon="plus"
            label={t('quantity.increase', {code})}
            background="accentTint"
            isDisabled={quantity >= max}
            onPress={() => stepQuantity(1)}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  progress: {paddingTop: 6},
  stepper: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  quantity: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 68,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.xs,
  },
  done: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.successTint,
  },
}));
