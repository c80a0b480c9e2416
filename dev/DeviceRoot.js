import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';

import App from '../App';
import { createDeviceServices } from '../src/services';
import useSampleDataLoader from './sampleData/useSampleDataLoader';

const services = createDeviceServices();

/** The app on a phone with its real services, and "Load sample data" in the developer menu. */
export default function DeviceRoot() {
  const { isLoading, loadSampleData } = useSampleDataLoader(services);

  useEffect(() => {
    registerDevMenuItems([{ name: 'Replace all data with sample data', callback: loadSampleData }]);
  }, [loadSampleData]);

  return isLoading ? null : <App services={services} />;
}
