import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, Icon } from '../../../components';
import { getTintStyle, SCREEN_NAMES, SPACING } from '../../../constants';
import useOverlays from '../../../hooks/useOverlays';
import usePalette from '../../../hooks/usePalette';
import { MESSAGES } from '../../../i18n';
import CallEntryRow from './CallEntryRow';

/**
 * The text of `notice`, a row for each `{ entry, device? }` of callRows that opens its timeline,
 * and the choices in `children`.
 */
export default function NoticeCard({ notice, callRows, navigation, children }) {
  const { backgroundColor, borderColor } = getTintStyle(usePalette(), 'amber');
  const { closeSheet } = useOverlays();
  const { formatTitle, formatMessage } = MESSAGES.watch.notices[notice.type];

  function reviewCall(callId) {
    closeSheet();
    navigation.navigate(SCREEN_NAMES.callReview, { callId });
  }

  return (
    <Card isPadded={false} style={{ borderColor }}>
      <View style={[styles.header, { backgroundColor }]}>
        <View style={styles.titleRow}>
          <Icon name="watch-outline" color="amber" />
          <AppText variant="rowTitle" color="amber" role="heading" style={styles.title}>
            {formatTitle(notice.entryIds.length)}
          </AppText>
        </View>
        <AppText>{formatMessage(notice.entryIds.length)}</AppText>
      </View>
      {callRows
        .filter(({ entry }) => entry)
        .map(({ entry, device }) => (
          <Fragment key={entry.id}>
            <CallEntryRow entry={entry} device={device} onPress={() => reviewCall(entry.id)} />
            <Divider />
          </Fragment>
        ))}
      <View style={styles.choices}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.tiny, padding: SPACING.page },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
  choices: { gap: SPACING.small, padding: SPACING.page },
});
