import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '@/shared/i18n';
import {createStyles, radii, spacing, type Tone} from '@/shared/theme';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

const ANIMATION_CONFIG = {duration: 200};

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called for Android's back action, a press outside and a swipe down. It must clear `isOpen`. */
  onClose(): void;
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The app's dialog. Its children are mounted only while it is open. */
export function Sheet({isOpen, ...props}: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  description,
  icon,
  tone,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // Unlike a portal, a Modal keeps the caller's contexts and confines screen readers to the sheet.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}>
          <View style={styles.fill} onAccessibilityEscape={onClose}>
            <Pressable
              role="button"
              aria-label={t('close')}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <BottomSheet
              enablePanDownToClose
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              topInset={insets.top + spacing.xxl}
              animationConfigs={ANIMATION_CONFIG}
              backgroundComponent={null}
              handleComponent={SheetHandle}
              style={styles.sheet}
              onClose={onClose}>
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={[
                    styles.content,
                    {paddingBottom: insets.bottom + spacing.lg},
                  ]}>
                  <View style={styles.titleRow}>
                    {icon && <IconTile icon={icon} tone={tone} />}
                    <View style={styles.fill}>
                      <Text role="heading" variant="heading">
                        {title}
                      </Text>
                      {description ? (
                        <Text variant="detail" color="textSecondary">
                          {description}
                        </Text>
                      ) : null}
                    </View>
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's handle is announced as a slider, in English.
function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  fill: {flex: 1},
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {alignItems: 'center', padding: spacing.md},
  handleBar: {
    width: 48,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
}));
