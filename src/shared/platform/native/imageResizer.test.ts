import {nativeModules} from '../../../../dev/testing/nativeModules';
import {Image} from 'react-native';
import {imageResizer} from './imageResizer';

const cropImage = jest.fn(async () => ({uri: 'file:///cache/resized.jpg'}));
nativeModules.RNCImageEditor.cropImage = cropImage;

test.each([
  [
    {width: 3024, height: 4032},
    {width: 1650, height: 2200},
  ],
  [
    {width: 4032, height: 3024},
    {width: 2200, height: 1650},
  ],
  [
    {width: 800, height: 600},
    {width: 800, height: 600},
  ],
])('resizes %j to %j', async (size, displaySize) => {
  jest.spyOn(Image, 'getSize').mockResolvedValue(size);

  const uri = await imageResizer.resizeToJpeg('file:///scan.jpg', 2200);

  expect(uri).toBe('file:///cache/resized.jpg');
  expect(cropImage).toHaveBeenLastCalledWith(
    'file:///scan.jpg',
    expect.objectContaining({size, displaySize, format: 'jpeg'}),
  );
});

test('rejects a corrupt file, which iOS measures as 0 by 0', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 0, height: 0});

  await expect(
    imageResizer.resizeToJpeg('file:///scan.jpg', 2200),
  ).rejects.toThrow('not a readable image');
});
