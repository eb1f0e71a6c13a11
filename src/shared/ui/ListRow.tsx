import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  spacing,
  touchTarget,
  type ColorName,
  type TextVariant,
} from '@/shared/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const MIN_TEXT_WIDTH = 120;

interface ListRowProps
  extends
    PropsWithChildren,
    Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  titleLineLimit?: number;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Moves below the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** Spans the width below both the title and `trailing`. */
  details?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

/** A row of a card. `children` appear between the title and the subtitle. */
export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  titleLineLimit,
  subtitle,
  leading,
  trailing,
  details,
  hasChevron,
  onPress,
  children,
  ...touchableProps
}: ListRowProps) {
  const {fontScale} = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Text
            variant={titleVariant}
            color={titleColor}
            numberOfLines={titleLineLimit}>
            {title}
          </Text>
          {children}
          {subtitle ? (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
        {details && <View style={styles.details}>{details}</View>}
      </View>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  details: {width: '100%', marginTop: -2},
  texts: {flexGrow: 1, flexShrink: 1},
});
