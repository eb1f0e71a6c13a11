import {StyleSheet, View} from 'react-native';
import {radii, useTheme, type Tone} from '@/shared/theme';
import {Icon, type IconName} from './Icon';
import {useIsLargeText} from './useIsLargeText';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The large round form that heads an empty state or a summary. */
  isLarge?: boolean;
}

/** Decorative. The small tile shares a row with text, so large text hides it. */
export function IconTile({icon, tone = 'accent', isLarge}: IconTileProps) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  if (isLargeText && !isLarge) {
    return null;
  }

  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        {backgroundColor: colors[`${tone}Tint`]},
      ]}>
      <Icon name={icon} size={isLarge ? 40 : 22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  large: {width: 72, height: 72, borderRadius: radii.pill},
});
