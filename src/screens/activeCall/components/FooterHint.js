import { StyleSheet } from 'react-native';
import { AppText, Icon, RelativeTime, Touchable } from '../../../components';
import { SPACING } from '../../../constants';
import { isEnteredEvent } from '../../../domain/events';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { formatEventTitle } from '../../../i18n/eventDisplay';
import { selectActiveEvents } from '../../../store/selectors';
import useEditEvent from '../../eventEntry/useEditEvent';

/** Explains the long press on the Events tab. On the other tabs, shows and opens the last event. */
export default function FooterHint({ isEventsTab }) {
  return isEventsTab ? <HintText>{MESSAGES.activeCall.holdHint}</HintText> : <LastEventHint />;
}

function LastEventHint() {
  const events = useCallStore(selectActiveEvents);
  const editEvent = useEditEvent();
  const event = events.findLast(isEnteredEvent);
  if (!event) return null;

  return (
    <Touchable
      accessibilityHint={MESSAGES.activeCall.editHint}
      onPress={() => editEvent(event)}
      style={styles.lastEvent}
    >
      <HintText>
        {`${MESSAGES.activeCall.formatLastEvent(formatEventTitle(events, event))} · `}
        <RelativeTime time={event.occurredAt} />
      </HintText>
      <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
    </Touchable>
  );
}

function HintText({ children }) {
  return (
    <AppText color="onSurfaceMuted" numberOfLines={2} isFixedSlot style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  lastEvent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: {
    flexShrink: 1,
    paddingLeft: SPACING.small,
    fontSize: 14,
    lineHeight: 18,
  },
});
