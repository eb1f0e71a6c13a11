import {useState, type ComponentRef, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  createStyles,
  fonts,
  radii,
  spacing,
  MAX_FONT_SCALE,
  typography,
  useTheme,
} from '@/shared/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInside?: boolean;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  isLabelInside,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelInside && (
        <Text aria-hidden variant="detailStrong">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={isLabelInside ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="detailStrong"
          color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  icon: {marginLeft: 14, marginRight: -spacing.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}));
