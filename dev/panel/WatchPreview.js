import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createClockService } from '../../src/services/clock';
import { generateId } from '../../src/services/generateId';
import WatchApp from '../../wear/WatchApp';
import { createFakeWatchServices } from '../fakes/watchServices';

const BEZEL_COLOR = '#2B2D31';

// The phone app owns localStorage, and Delete all data removes every key in it.
const watchStorage = {
  readValue: async (key) => window.sessionStorage.getItem(key),
  writeValue: async (key, json) => window.sessionStorage.setItem(key, json),
};

/** The Wear OS app on a round screen of `diameter` dp, connected through `link`. */
export default function WatchPreview({ link, diameter }) {
  const [services] = useState(() =>
    createFakeWatchServices({
      clock: createClockService(),
      generateId,
      storage: watchStorage,
      watchLink: link,
    }),
  );

  return (
    <View style={styles.bezel}>
      <View testID="watch" style={[styles.screen, { width: diameter, height: diameter }]}>
        <WatchApp services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: { padding: 10, borderRadius: '50%', backgroundColor: BEZEL_COLOR },
  screen: { borderRadius: '50%', overflow: 'hidden' },
});
