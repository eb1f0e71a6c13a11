// Hermes has no `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {createNativePlatform} from '@/shared/platform/native/createNativePlatform';
import {name as appName} from './app.json';

function Root() {
  return <App createPlatform={createNativePlatform} />;
}

AppRegistry.registerComponent(appName, () => Root);
