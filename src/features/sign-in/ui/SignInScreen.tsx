import {useRef} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '@/shared/i18n';
import {createStyles, spacing, touchTarget} from '@/shared/theme';
import {HeaderText, Logo, Text} from '@/shared/ui';
import {SignInForm} from './SignInForm';

const CARD_OVERLAP = 44;
// Leaves room for the error and the button between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 3 * touchTarget.primary;

export function SignInScreen() {
  const {t} = useTranslation(['signIn', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}>
        <View style={styles.hero}>
          <Logo />
          <View>
            <HeaderText role="heading" variant="title" style={styles.name}>
              {t('common:appName')}
            </HeaderText>
            <HeaderText>{t('tagline')}</HeaderText>
          </View>
        </View>
        <View style={styles.content}>
          <SignInForm onErrorShown={() => scrollRef.current?.scrollToEnd()} />
          <Text isCentered variant="detail" color="textSecondary">
            {t('help')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  statusBar: {backgroundColor: colors.header},
  hero: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: 36,
    paddingBottom: CARD_OVERLAP + 36,
    backgroundColor: colors.header,
  },
  name: {fontSize: 34, lineHeight: 40},
  content: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
}));
