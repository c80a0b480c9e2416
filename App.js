import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame, OverlayLayers, PaletteProvider } from './src/components';
import useCprEffects from './src/hooks/useCprEffects';
import useEntryHaptics from './src/hooks/useEntryHaptics';
import useKeepAwake from './src/hooks/useKeepAwake';
import { ServicesContext } from './src/hooks/useServices';
import { StoresContext, useCallStore } from './src/hooks/useStores';
import useWatchSync from './src/hooks/useWatchSync';
import AppNavigator from './src/navigation/AppNavigator';
import CprCueOverlay from './src/screens/cpr/CprCueOverlay';
import AppErrorBoundary from './src/screens/recovery/AppErrorBoundary';
import LaunchGate from './src/screens/recovery/LaunchGate';
import SaveErrorOverlay from './src/screens/recovery/SaveErrorOverlay';
import { createStores } from './src/store/createStores';
import { selectHasActiveCall } from './src/store/selectors';

/** The phone app. `services` holds every device capability; see src/services/index.js. */
export default function App({ services }) {
  const [stores] = useState(() => createStores(services));

  return (
    <AppProviders services={services} stores={stores}>
      <LaunchGate>
        <AppEffects />
        <AppErrorBoundary>
          <OverlayLayers>
            <AppNavigator />
          </OverlayLayers>
        </AppErrorBoundary>
        <SaveErrorOverlay />
        <CprCueOverlay />
      </LaunchGate>
    </AppProviders>
  );
}

function AppProviders({ services, stores, children }) {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaletteProvider>
              <AppFrame>{children}</AppFrame>
            </PaletteProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}

/** Subscriptions that follow the call, whichever screen is visible. */
function AppEffects() {
  const hasActiveCall = useCallStore(selectHasActiveCall);

  useCprEffects();
  useEntryHaptics();
  useKeepAwake(hasActiveCall);
  useWatchSync();
  return null;
}
