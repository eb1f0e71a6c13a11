import {StyleSheet, View} from 'react-native';
import {
  fonts,
  radii,
  spacing,
  touchTarget,
  useTheme,
  type Tone,
} from '@/shared/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information',
  accent: 'information',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  message: string;
  /** A part of `message` to draw in the code font. */
  code?: string;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

/** An inline message that screen readers announce. A new `key` announces the same text again. */
export function Banner({tone, message, code, icon, action}: BannerProps) {
  const {colors} = useTheme();
  const codeIndex = code ? message.indexOf(code) : -1;
  useAnnouncement(message);

  return (
    <View style={[styles.banner, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tone} />
      <View style={styles.body}>
        <Text
          role="alert"
          aria-live="polite"
          variant="detailStrong"
          color={tone}
          style={styles.message}>
          {code && codeIndex >= 0 ? (
            <>
              {message.slice(0, codeIndex)}
              <Text variant="detailStrong" color={tone} style={styles.code}>
                {code}
              </Text>
              {message.slice(codeIndex + code.length)}
            </>
          ) : (
            message
          )}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="detailStrong"
              color={tone}
              style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: {flexGrow: 1, flexBasis: 170},
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    marginVertical: -10,
  },
  code: {fontFamily: fonts.mono},
  actionLabel: {textDecorationLine: 'underline'},
});
