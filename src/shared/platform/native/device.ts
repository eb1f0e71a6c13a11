import {getBuildNumber, getVersion} from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {Device} from '../system';

export const device: Device = {
  appVersion: getVersion(),
  buildNumber: getBuildNumber(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getCountryCode: getCountry,
  uses24HourClock,
  usesMetricSystem,
};
