import {copyFileAssets, MainBundlePath} from '@dr.pogodin/react-native-fs';
import {Platform, StyleSheet} from 'react-native';
import NativePdfView from 'react-native-pdf';
import type {Pdf, PdfViewProps} from '../media';
import {generateStagingPath} from './directories';
import {deleteIfPresent, readFileBytes} from './fileSystem';

const FONT_ASSET_PATHS = {
  regular: 'fonts/DejaVuSans.ttf',
  bold: 'fonts/DejaVuSans-Bold.ttf',
};

function PdfView({uri, onError}: PdfViewProps) {
  return (
    <NativePdfView
      source={{uri}}
      style={styles.viewer}
      fitPolicy={0}
      trustAllCerts={false}
      onError={() => onError()}
    />
  );
}

async function readAssetBytes(assetPath: string): Promise<Uint8Array> {
  if (Platform.OS === 'ios') {
    return readFileBytes(`${MainBundlePath}/${assetPath}`);
  }
  // An Android asset is inside the APK, where it cannot be read in chunks.
  const stagingPath = generateStagingPath();
  try {
    await copyFileAssets(assetPath, stagingPath);
    return await readFileBytes(stagingPath);
  } finally {
    await deleteIfPresent(stagingPath);
  }
}

export const pdf: Pdf = {
  PdfView,
  readFont: weight => readAssetBytes(FONT_ASSET_PATHS[weight]),
};

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: 'transparent'},
});
