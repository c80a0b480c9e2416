import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE } from '../src/constants';
import { PaletteContext } from '../src/hooks/usePalette';
import { ServicesContext } from '../src/hooks/useServices';
import { StoresContext } from '../src/hooks/useStores';
import { BACKGROUND_COLOR } from './constants';
import useEndpointLaunch from './hooks/useEndpointLaunch';
import { DiameterContext } from './hooks/useScreenMetrics';
import ReadFailureScreen from './screens/ReadFailureScreen';
import { createWatchStores } from './store/createWatchStores';
import WatchNavigator from './WatchNavigator';

/** The Wear OS app. It fills its parent, and reaches the device only through `services`. */
export default function WatchApp({ services }) {
  const [stores] = useState(() => createWatchStores(services));
  const [diameter, setDiameter] = useState(0);

  return (
    <View style={styles.root} onLayout={(event) => setDiameter(event.nativeEvent.layout.width)}>
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <PaletteContext value={DARK_PALETTE}>
            <DiameterContext value={diameter}>
              <WatchLaunchGate />
            </DiameterContext>
          </PaletteContext>
        </StoresContext>
      </ServicesContext>
    </View>
  );
}

function WatchLaunchGate() {
  const { isLoaded, hasReadFailed, retryLaunch } = useEndpointLaunch();
  if (isLoaded) return <WatchNavigator />;
  return hasReadFailed ? <ReadFailureScreen onRetry={retryLaunch} /> : null;
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: BACKGROUND_COLOR, userSelect: 'none' },
});
