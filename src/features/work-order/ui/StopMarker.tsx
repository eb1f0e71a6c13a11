import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  STOP_KIND_APPEARANCE,
  STOP_STATUS_APPEARANCE,
} from '@/entities/stop/ui/stopAppearance';
import type {Stop} from '@/shared/api/types';
import {radii, spacing, touchTarget, useTheme} from '@/shared/theme';
import {Icon, Text} from '@/shared/ui';

interface StopMarkerProps {
  stop: Stop;
  /** How many more stops are at this position. */
  otherCount: number;
  isSelected: boolean;
  /** Only the number, for a crowded map. */
  isCompact: boolean;
}

/** A pickup is square and a delivery round. A pending stop has its kind's icon, any other its status's. */
export const StopMarker = memo(function StopMarker({
  stop,
  otherCount,
  isSelected,
  isCompact,
}: StopMarkerProps) {
  const {colors} = useTheme();
  const {icon, tone} =
    stop.status === 'pending'
      ? STOP_KIND_APPEARANCE[stop.kind]
      : STOP_STATUS_APPEARANCE[stop.status];
  const foreground = isSelected ? 'onPrimary' : tone;

  return (
    <View style={styles.target}>
      <View
        style={[
          styles.marker,
          isCompact && styles.compact,
          stop.kind === 'pickup' && styles.pickup,
          {
            borderColor: colors[tone],
            backgroundColor:
              colors[isSelected ? tone : (`${tone}Tint` as const)],
          },
        ]}>
        {!isCompact && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="detailStrong"
          color={foreground}
          maxFontSizeMultiplier={isCompact ? 1 : 1.3}
          style={isCompact && styles.compactText}>
          {otherCount > 0 ? `${stop.seq} +${otherCount}` : stop.seq}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
  },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  compact: {
    justifyContent: 'center',
    minWidth: 22,
    paddingLeft: 1,
    paddingRight: 1,
    paddingVertical: 2,
    borderWidth: 1,
  },
  compactText: {fontSize: 11, lineHeight: 16},
  pickup: {borderRadius: 6},
});
