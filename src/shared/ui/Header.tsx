import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '@/shared/i18n';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  spacing,
  touchTarget,
} from '@/shared/theme';
import {IconButton} from './IconButton';
import {Text, type TextProps} from './Text';

export function HeaderText(props: TextProps) {
  return (
    <Text
      color="onHeader"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      {...props}
    />
  );
}

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Adds the back button. A header without it has a tab's large title. */
  onBack?(): void;
  /** Icon buttons in the color `onHeader`. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
      <View style={styles.titleRow}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              icon="arrow-left"
              label={t('back')}
              color="onHeader"
              onPress={onBack}
            />
          </View>
        )}
        <View style={styles.titles}>
          <HeaderText
            role="heading"
            variant={onBack ? 'heading' : 'title'}

            numberOfLines={2}>
            {title}
          </HeaderText>
          {subtitle ? (
            <HeaderText
              variant={onBack ? 'detail' : 'body'}

              numberOfLines={3}>
              {subtitle}
            </HeaderText>
          ) : null}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget.minimum,
  },
  back: {marginLeft: -spacing.md},
  titles: {flex: 1},
  actions: {flexDirection: 'row', marginRight: -spacing.sm},
}));
