import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionButton } from '../../../components';
import { SPACING, TARGET_SIZE } from '../../../constants';
import { findFollowUpEvent, isArrestInactive, isClockBehind } from '../../../domain/cpr/prompts';
import useLogCprAction from '../../../hooks/useLogCprAction';
import { useClockStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { RHYTHM_OPTIONS } from '../options';
import EpisodeLine from './EpisodeLine';
import InactivityPrompt from './InactivityPrompt';
import JoulesOptions from './JoulesOptions';
import WarningRow from './WarningRow';

/** A slot of fixed height above the buttons, so that its content never covers or moves them. */
export default function PromptRow({ record }) {
  return (
    <View style={styles.slot}>
      <PromptContent record={record} />
    </View>
  );
}

function PromptContent({ record }) {
  const [confirmedAtMs, setConfirmedAtMs] = useState(0);
  const followUpEvent = useClockStore(({ nowMs }) => findFollowUpEvent(record, nowMs));
  const hasClockMovedBack = useClockStore(({ nowMs }) => isClockBehind(record.cprSession, nowMs));
  const isInactive = useClockStore(({ nowMs }) => isArrestInactive(record, nowMs, confirmedAtMs));

  if (followUpEvent?.action === 'shock') return <JoulesOptions shock={followUpEvent} />;
  if (followUpEvent?.action === 'pulseCheck') return <RhythmOptions />;
  if (hasClockMovedBack) return <WarningRow text={MESSAGES.cpr.clockBehind} />;
  if (isInactive) return <InactivityPrompt callId={record.call.id} onConfirm={setConfirmedAtMs} />;
  return <EpisodeLine record={record} />;
}

function RhythmOptions() {
  const logAction = useLogCprAction();
  return (
    <View style={styles.options}>
      {RHYTHM_OPTIONS.map(({ value, label }) => (
        <OptionButton
          key={value}
          role="button"
          label={label}
          onPress={(tapTimeMs) => logAction('rhythm', tapTimeMs, { rhythm: value })}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: TARGET_SIZE.regular, justifyContent: 'center' },
  options: { flexDirection: 'row', gap: SPACING.tiny },
  option: { flexShrink: 0, paddingHorizontal: 0 },
});
