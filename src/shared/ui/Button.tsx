import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  radii,
  spacing,
  touchTarget,
  useTheme,
  type ColorName,
} from '@/shared/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

interface ButtonColors {
  foreground: ColorName;
  background: ColorName | null;
}

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  danger: {foreground: 'onPrimary', background: 'danger'},
  tonal: {foreground: 'accent', background: 'accentTint'},
  text: {foreground: 'accent', background: null},
  header: {foreground: 'onHeader', background: 'headerControl'},
} satisfies Record<string, ButtonColors>;

// A gray fill would be mistaken for the tonal variant, so a disabled button is an outline.
const DISABLED_COLORS: ButtonColors = {foreground: 'neutral', background: null};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {foreground, background} = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  const isProminent = variant === 'primary' || variant === 'danger';

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isProminent && styles.prominent,
        variant === 'header' && styles.header,
        background && {backgroundColor: colors[background]},
        isDisabled && [styles.disabled, {borderColor: colors.fieldBorder}],
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLargeText && !isBusy && (
        <Icon name={icon} size={22} color={foreground} />
      )}
      <Text
        maxFontSizeMultiplier={
          variant === 'header' ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE
        }
        isCentered
        variant={isProminent ? 'button' : 'bodyStrong'}
        color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: {borderWidth: 1, borderStyle: 'dashed'},
  header: {paddingHorizontal: spacing.md},
  prominent: {minHeight: touchTarget.primary, borderRadius: radii.card},
});
