import { View } from 'react-native';

import { formatClockTime } from '../../src/domain/time';
import { useEndpointStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';
import ListSection from './ListSection';
import WatchText from './WatchText';

export default function RecentEvents() {
  const { call, recentEvents, settings } = useEndpointStore((state) => state.display);
  if (recentEvents.length === 0) return null;

  const timeFormat = { utcOffsetMinutes: call.utcOffsetMinutes, use24h: settings.use24h };
  return (
    <ListSection title={WATCH_MESSAGES.recentEvents}>
      {recentEvents.map(({ id, title, occurredAt }) => (
        <View key={id} accessible>
          <WatchText variant="button">{title}</WatchText>
          <WatchText color="onSurfaceMuted">{formatClockTime(occurredAt, timeFormat)}</WatchText>
        </View>
      ))}
    </ListSection>
  );
}
