import './src/platform/polyfills';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createAppRuntime } from './src/createAppRuntime';
import { createNativeServices } from './src/platform/createNativeServices';
import { createSocketPushChannel } from './src/sync/live/socketPushChannel';

const runtime = createAppRuntime(createNativeServices(createSocketPushChannel));
runtime.startApp();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
