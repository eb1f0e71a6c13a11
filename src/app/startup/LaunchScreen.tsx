import {View} from 'react-native';
import {createStyles} from '@/shared/theme';
import {Logo} from '@/shared/ui';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <Logo />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
