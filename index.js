import './global.css';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './App.tsx';
import { nativeServices } from './src/services/native/nativeServices';

function NativeRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={nativeServices} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => NativeRoot);
