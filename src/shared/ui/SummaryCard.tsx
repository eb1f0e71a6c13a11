import {StyleSheet, View} from 'react-native';
import {spacing} from '@/shared/theme';
import {Card} from './Card';
import {IconTile} from './IconTile';
import type {StatusAppearance} from './StatusBadge';
import {Text} from './Text';

interface SummaryCardProps extends StatusAppearance {
  title: string;
  description: string;
}

/** Heads a confirmation or a finished task. */
export function SummaryCard({
  icon,
  tone,
  title,
  description,
}: SummaryCardProps) {
  return (
    <Card isFeatured style={styles.card}>
      <IconTile isLarge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text
          isCentered
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text isCentered color="textSecondary">
          {description}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: spacing.xxl},
  texts: {alignSelf: 'stretch'},
});
