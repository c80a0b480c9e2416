import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root is required only where it runs, because the device libraries have no browser build.
function requireRootModule() {
  if (Platform.OS !== 'web') return require('./DeviceRoot');
  const isBenchmark = new URLSearchParams(window.location.search).has('benchmark');
  return isBenchmark ? require('./BenchmarkRoot') : require('./BrowserRoot');
}

registerRootComponent(requireRootModule().default);
