import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import type {ImageResizer} from '../media';

const JPEG_QUALITY = 0.7;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, maxSidePixels) {
    // `getSize` and `cropImage` both use the upright dimensions, after EXIF rotation.
    const {width, height} = await Image.getSize(sourceUri);
    // iOS resolves 0 by 0 for a file that is not an image.
    if (width <= 0 || height <= 0) {
      throw new Error(`${sourceUri} is not a readable image`);
    }
    const scale = Math.min(1, maxSidePixels / Math.max(width, height));
    const {uri} = await ImageEditor.cropImage(sourceUri, {
      offset: {x: 0, y: 0},
      size: {width, height},
      displaySize: {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      },
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    return uri;
  },
};
