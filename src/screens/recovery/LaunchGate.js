import { useEffect } from 'react';

import { useLifecycleStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import LoadingScreen from './components/LoadingScreen';
import ReadFailureScreen from './components/ReadFailureScreen';
import RecoveryScreen from './components/RecoveryScreen';

/** Loads stored data, and renders `children` only once that has succeeded. */
export default function LaunchGate({ children }) {
  const status = useLifecycleStore((state) => state.status);
  const launch = useLifecycleStore((state) => state.launch);

  useEffect(() => {
    launch();
  }, [launch]);

  if (status === 'loading') return <LoadingScreen />;
  if (status === 'readFailed') return <ReadFailureScreen />;
  if (status === 'newerData') {
    return (
      <RecoveryScreen
        icon="arrow-up-circle-outline"
        tone="blue"
        text={MESSAGES.recovery.newerData}
      />
    );
  }
  return children;
}
