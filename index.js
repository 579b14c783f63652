import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { nativeServices, registerReminderBackgroundHandler } from './src/services/native';

function NativeApp() {
  return <App services={nativeServices} />;
}

// Android also loads this module without a screen to deliver a notification event, so nothing at
// module scope may read or write storage.
registerReminderBackgroundHandler();
AppRegistry.registerComponent(appName, () => NativeApp);
