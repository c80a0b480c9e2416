import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_NAMES } from '../constants';
import usePalette from '../hooks/usePalette';
import { useConfigStore, useStores } from '../hooks/useStores';
import ActiveCallScreen from '../screens/activeCall/ActiveCallScreen';
import DisclaimerScreen from '../screens/disclaimer/DisclaimerScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import LayoutEditorScreen from '../screens/layouts/LayoutEditorScreen';
import LayoutListScreen from '../screens/layouts/LayoutListScreen';
import MedicationListScreen from '../screens/medications/MedicationListScreen';
import CallReviewScreen from '../screens/review/CallReviewScreen';
import AppSettingsScreen from '../screens/settings/AppSettingsScreen';
import WatchStatusScreen from '../screens/watch/WatchStatusScreen';
import SecondaryScreenLayout from './SecondaryScreenLayout';

const { Navigator, Group, Screen } = createStackNavigator();

export default function AppNavigator() {
  const isAccepted = useConfigStore((state) => state.settings.disclaimerAcceptedAt !== null);
  return isAccepted ? <ScreenStack /> : <DisclaimerScreen />;
}

function ScreenStack() {
  const palette = usePalette();
  const { calls } = useStores();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const [initialState] = useState(() => createInitialState(calls.getState().activeCallId));
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'none' : undefined,
  };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Navigator screenOptions={screenOptions}>
        <Screen name={SCREEN_NAMES.home} component={HomeScreen} />
        <Screen
          name={SCREEN_NAMES.activeCall}
          component={ActiveCallScreen}
          // The back swipe would cancel a tap that slips on the grid's first column.
          options={{ gestureEnabled: false }}
        />
        <Group screenLayout={renderSecondaryLayout}>
          <Screen name={SCREEN_NAMES.callReview} component={CallReviewScreen} />
          <Screen name={SCREEN_NAMES.history} component={HistoryScreen} />
          <Screen name={SCREEN_NAMES.settings} component={AppSettingsScreen} />
          <Screen name={SCREEN_NAMES.layoutList} component={LayoutListScreen} />
          <Screen name={SCREEN_NAMES.layoutEditor} component={LayoutEditorScreen} />
          <Screen name={SCREEN_NAMES.medicationList} component={MedicationListScreen} />
          <Screen name={SCREEN_NAMES.watchStatus} component={WatchStatusScreen} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}

function renderSecondaryLayout({ children }) {
  return <SecondaryScreenLayout>{children}</SecondaryScreenLayout>;
}

/** A cold start opens the active call, with Home under it. */
function createInitialState(activeCallId) {
  const names = activeCallId ? [SCREEN_NAMES.home, SCREEN_NAMES.activeCall] : [SCREEN_NAMES.home];
  return { index: names.length - 1, routes: names.map((name) => ({ name })) };
}

function createNavigationTheme({ isDark, pageBackground }) {
  const colors = { ...DefaultTheme.colors, background: pageBackground, card: pageBackground };
  return { ...DefaultTheme, dark: isDark, colors };
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
