import {Image, StyleSheet, View} from 'react-native';
import type {PagePreview} from '../model/pageFiles';
import {DrawingView} from './DrawingView';

/** Fills its parent, which must have the aspect ratio of `page`. */
export function PageView({page}: {page: PagePreview}) {
  return (
    <View aria-hidden style={styles.page}>
      {'elements' in page ? (
        <DrawingView drawing={page} />
      ) : (
        <Image
          source={{uri: page.uri}}
          resizeMethod="resize"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  image: {width: '100%', height: '100%'},
});
