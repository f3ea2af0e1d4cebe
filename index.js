import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { reportUncaughtErrors } from './src/app/diagnostics/crashReporting';
import { nativeServices } from './src/services/native/nativeServices';

function Firmhand() {
  return <App services={nativeServices} />;
}

reportUncaughtErrors(nativeServices);
AppRegistry.registerComponent(appName, () => Firmhand);
