import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme, type Tone} from '@/shared/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

export function StatusBadge({
  label,
  icon,
  tone,
}: StatusAppearance & {label: string}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
