import { registerRootComponent } from 'expo';

import { createWatchServices } from './services';
import WatchApp from './WatchApp';

const services = createWatchServices();

registerRootComponent(() => <WatchApp services={services} />);
