import './browserPolyfills';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import App from '../App';
import { createBrowserServices } from './browserServices';
import DevPanel from './panel/DevPanel';
import PrintPreview from './panel/PrintPreview';
import useSampleDataLoader from './sampleData/useSampleDataLoader';

const MIN_PANEL_WINDOW_WIDTH = 860;
const WORKSPACE_COLOR = '#C9CED6';

const services = createBrowserServices();
const isPanelEnabled = new URLSearchParams(window.location.search).get('panel') !== '0';

/** The app alone or, in a wide window, in a phone-sized column beside the dev panel. */
export default function BrowserRoot() {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH && isPanelEnabled;
  const { isLoading, loadSampleData } = useSampleDataLoader(services);

  return (
    <View style={hasPanel ? styles.workspace : styles.fullWindow}>
      <View testID="phone" role="main" style={hasPanel ? styles.phone : styles.fullWindow}>
        {!isLoading && <App services={services} />}
      </View>
      {hasPanel && <DevPanel services={services} onLoadSampleData={loadSampleData} />}
      <PrintPreview printer={services.printer} />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWindow: { flex: 1 },
  workspace: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 12,
    backgroundColor: WORKSPACE_COLOR,
  },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 18, overflow: 'hidden' },
});
