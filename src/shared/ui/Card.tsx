import {Children, isValidElement, type PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, radii, spacing} from '@/shared/theme';
import {Touchable} from './Touchable';

interface CardProps extends PropsWithChildren {
  isFeatured?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({isFeatured, onPress, style, children}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFeatured && styles.featured, style];

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that the rows of a virtualized list look like a single card. */
export function CardRow({isFirst, isLast, children}: CardRowProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children, for a short list. */
export function CardList({children}: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <CardRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  featured: {borderRadius: radii.featured},
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
}));
