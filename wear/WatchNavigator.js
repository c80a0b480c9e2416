import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isArrestOngoing } from '../src/domain/cpr/session';
import CueRing from './components/CueRing';
import useWatchEffects from './hooks/useWatchEffects';
import { useEndpointStore, useTapStore } from './hooks/useWatchStores';
import CallScreen from './screens/CallScreen';
import CprScreen from './screens/CprScreen';
import SaveFailureScreen from './screens/SaveFailureScreen';
import SetupScreen from './screens/SetupScreen';
import StartCallScreen from './screens/StartCallScreen';

/** Selects the screen from the endpoint's state. The CPR screen is the only one that a tap opens. */
export default function WatchNavigator() {
  useWatchEffects();
  const isConfigured = useEndpointStore((state) => state.display.isConfigured);
  const hasCall = useEndpointStore((state) => state.display.call !== null);
  const unsavedTap = useTapStore((state) => state.unsavedTaps[0]);

  if (!isConfigured) return <SetupScreen />;
  return (
    <>
      <View style={StyleSheet.absoluteFill} aria-hidden={Boolean(unsavedTap)}>
        {hasCall ? <ActiveCallScreens /> : <StartCallScreen />}
      </View>
      {unsavedTap && <SaveFailureScreen key={unsavedTap.tapTimeMs} tap={unsavedTap} />}
      {hasCall && <CueRing />}
    </>
  );
}

function ActiveCallScreens() {
  const cprSession = useEndpointStore((state) => state.display.cprSession);
  const [isCprOpen, setIsCprOpen] = useState(() => isArrestOngoing(cprSession));
  const closeCpr = useCallback(() => setIsCprOpen(false), []);

  if (isCprOpen) return <CprScreen onBack={closeCpr} />;
  return <CallScreen onOpenCpr={() => setIsCprOpen(true)} />;
}
