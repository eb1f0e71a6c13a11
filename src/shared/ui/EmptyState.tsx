import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '@/shared/theme';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile isLarge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text isCentered role="heading" variant="heading">
          {title}
        </Text>
        {description ? (
          <Text isCentered color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tonal" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xxl,
  },
  texts: {alignSelf: 'stretch', gap: spacing.xs},
});
