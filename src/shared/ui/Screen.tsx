import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '@/shared/theme';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a virtualized list or fills the screen; it then has no padding. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the bottom inset, so the offset removes that padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      <View
        style={[
          footer ? styles.footerSurface : null,
          {paddingBottom: bottomInset},
        ]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The page padding, for a virtualized list's `contentContainerStyle`. */
export const {listContentStyle} = StyleSheet.create({
  listContentStyle: {flexGrow: 1, padding: spacing.lg},
});

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {flex: 1},
  scrollContent: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  footerSurface: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
