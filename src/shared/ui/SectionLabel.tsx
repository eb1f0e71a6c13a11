import {StyleSheet} from 'react-native';
import {Text} from './Text';

export function SectionLabel({children}: {children: string}) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {letterSpacing: 0.3, textTransform: 'uppercase'},
});
