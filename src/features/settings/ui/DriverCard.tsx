import {View} from 'react-native';
import {useWork} from '@/entities/work/model/WorkContext';
import {joinDetails} from '@/shared/format';
import {createStyles, radii, spacing} from '@/shared/theme';
import {Card, Text, useIsLargeText} from '@/shared/ui';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function DriverCard() {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const driver = useWork(state => state.driver);
  const organizationName = useWork(state => state.organization.name);

  return (
    <Card isFeatured style={styles.card}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="accent" maxFontSizeMultiplier={1}>
            {getInitials(driver.display_name)}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="cardTitle">{driver.display_name}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails(organizationName, driver.vehicle_id)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  texts: {flex: 1, gap: spacing.xs},
}));
