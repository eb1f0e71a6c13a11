import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import type {ExternalApps, NavigationDestination} from '../system';
import {SHARE_DIRECTORY} from './directories';
import {resolveStoragePath} from './fileStorage';
import {convertPathToUri, deleteIfPresent} from './fileSystem';

function buildNavigationUrl({address, coordinates}: NavigationDestination) {
  const destination = coordinates
    ? `${coordinates.lat},${coordinates.lng}`
    : encodeURIComponent(address);
  // A `geo:` URL lets the driver choose any navigation app, such as one for trucks.
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
}

function buildPhoneUrl(phoneNumber: string): string {
  const dialString = phoneNumber
    // The trunk prefix in "+44 (0)20 …" is not dialed.
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    // A comma makes the dialer pause before the extension.
    .replace(/(\d)[\s,;]*(?:ext(?:ensi[oó]n)?|x|#)[\s.:=]*(?=\d)/i, '$1,')
    .replace(/[^\d+,]/g, '');
  if (!/\d/.test(dialString)) {
    throw new Error(`phoneNumber "${phoneNumber}" contains no digits`);
  }
  return `tel:${dialString}`;
}

export const externalApps: ExternalApps = {
  async openNavigation(destination) {
    await Linking.openURL(buildNavigationUrl(destination));
  },
  async dialPhoneNumber(phoneNumber) {
    const url = buildPhoneUrl(phoneNumber);
    if (!(await Linking.canOpenURL(url))) {
      throw new Error('No app on this device opens tel: URLs');
    }
    // iOS rejects when the driver cancels its call confirmation.
    await Linking.openURL(url).catch(() => {});
  },
  async sharePdf(path, fileName) {
    // The receiving app takes the name from the file, and stored files are named by id.
    const sharedPath = `${SHARE_DIRECTORY}/${fileName}`;
    await mkdir(SHARE_DIRECTORY);
    await deleteIfPresent(sharedPath);
    await copyFile(resolveStoragePath(path), sharedPath);
    await Share.open({
      url: convertPathToUri(sharedPath),
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
