import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root is required only where it runs, because the device libraries have no browser build.
const { default: DevRoot } =
  Platform.OS === 'web' ? require('./BrowserRoot') : require('./DeviceRoot');

registerRootComponent(DevRoot);
