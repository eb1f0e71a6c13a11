import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '@/shared/theme';

// At 200%, a long word in a heading is wider than a card on a small phone.
const MAX_HEADING_FONT_SCALE = 1.7;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'heading' ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      {...props}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
