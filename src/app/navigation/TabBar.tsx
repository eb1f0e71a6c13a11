import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import type {TabParams} from '@/shared/navigation/routes';
import {createStyles, fonts, spacing, touchTarget} from '@/shared/theme';
import {Icon, Text, Touchable, type IconName} from '@/shared/ui';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Manifest: 'clipboard-text',
  PackingOrders: 'package-variant-closed',
  Receipts: 'receipt-text',
  Settings: 'cog',
};

/** Unlike the default bar, it grows with the text size and gives a long label more width. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textSecondary';

        function selectTab() {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}>
            <Icon name={TAB_ICONS[name]} color={color} />
            <Text
              isCentered
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '24%',
    minHeight: touchTarget.primary,
    paddingVertical: spacing.sm,
  },
  label: {fontFamily: fonts.medium},
}));
