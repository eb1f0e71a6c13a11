import {View} from 'react-native';
import {createStyles, radii} from '@/shared/theme';
import {Icon} from './Icon';

/** The app's mark, for use on the header color. */
export function Logo() {
  const styles = useStyles();

  return (
    <View style={styles.logo}>
      <Icon name="map-marker-check" size={38} color="header" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  logo: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onHeader,
  },
}));
