import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { SPACING } from '../../../constants';
import useOverlays from '../../../hooks/useOverlays';
import { MESSAGES } from '../../../i18n';
import useCallEntry from '../hooks/useCallEntry';
import MergeTargetSheet from './MergeTargetSheet';
import NoticeCard from './NoticeCard';

const MERGEABLE_TYPES = ['recoveredCall', 'separateCall'];

/** Any notice but that of a parallel call. */
export default function CallNotice({ notice, navigation, onDismiss }) {
  const { openSheet } = useOverlays();
  const entry = useCallEntry(notice.callId);
  const canMerge = entry !== null && MERGEABLE_TYPES.includes(notice.type);

  return (
    <NoticeCard notice={notice} callRows={[{ entry }]} navigation={navigation}>
      <View style={styles.row}>
        <Button
          label={canMerge ? MESSAGES.watch.keepSeparate : MESSAGES.watch.dismiss}
          variant="outlined"
          size="regular"
          onPress={onDismiss}
          style={styles.button}
        />
        {canMerge && (
          <Button
            label={MESSAGES.watch.mergeInto}
            variant="tinted"
            size="regular"
            onPress={() => openSheet(MergeTargetSheet, { source: entry, navigation })}
            style={styles.button}
          />
        )}
      </View>
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  button: { flex: 1 },
});
