import { StyleSheet } from 'react-native';

import { Button, CardList, LabeledGroup, ListRow, Notice, SwitchField } from '../../components';
import { SPACING } from '../../constants';
import { isArrestOngoing } from '../../domain/cpr/session';
import { LIMITS } from '../../domain/limits';
import { SECOND_MS } from '../../domain/time';
import useCprCuePlayer from '../../hooks/useCprCuePlayer';
import useCprSession from '../../hooks/useCprSession';
import { useConfigStore, usePermissionStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import StepperRow from './components/StepperRow';

const TEXT = MESSAGES.cpr.settings;

export default function CprSettingsSection() {
  const { cycleSeconds, metronomeBpm, soundOn } = useConfigStore((state) => state.settings);
  const updateSettings = useConfigStore((state) => state.updateSettings);
  const permission = usePermissionStore((state) => state.notificationPermission);
  const requestPermission = usePermissionStore((state) => state.requestNotificationPermission);
  const session = useCprSession();
  const isCycleLengthPending =
    session !== null &&
    isArrestOngoing(session) &&
    session.nextCycleDurationMs !== cycleSeconds * SECOND_MS;

  return (
    <LabeledGroup label={TEXT.title} gap={SPACING.small}>
      <CardList>
        <StepperRow
          label={TEXT.cycleLength}
          description={TEXT.formatSecondsRange(LIMITS.cycleSeconds)}
          unitLabel={TEXT.seconds}
          value={cycleSeconds}
          valueText={TEXT.formatSeconds(cycleSeconds)}
          range={LIMITS.cycleSeconds}
          step={10}
          onChange={(value) => updateSettings({ cycleSeconds: value })}
        />
        <StepperRow
          label={TEXT.metronomeRate}
          description={TEXT.formatRateRange(LIMITS.metronomeBpm)}
          unitLabel={TEXT.beatsPerMinute}
          value={metronomeBpm}
          range={LIMITS.metronomeBpm}
          step={5}
          onChange={(value) => updateSettings({ metronomeBpm: value })}
        />
        <SwitchField
          label={TEXT.sound}
          description={soundOn ? TEXT.soundOnDescription : TEXT.soundOffDescription}
          value={soundOn}
          onChange={(value) => updateSettings({ soundOn: value })}
        />
        <CueTestRow soundOn={soundOn} />
        {isCycleLengthPending && (
          <Notice tone="blue" text={TEXT.pendingCycleLength} style={styles.notice} />
        )}
        {permission?.isGranted === false && (
          <Notice
            icon="notifications-off-outline"
            text={TEXT.notificationsOff}
            actionLabel={TEXT.turnOn}
            onAction={requestPermission}
            style={styles.notice}
          />
        )}
      </CardList>
    </LabeledGroup>
  );
}

function CueTestRow({ soundOn }) {
  const playCue = useCprCuePlayer(soundOn);
  const buttons = Object.entries(TEXT.cueNames).map(([kind, label]) => (
    <Button
      key={kind}
      label={label}
      variant="outlined"
      size="regular"
      accessibilityHint={TEXT.testCues}
      onPress={() => playCue(kind)}
    />
  ));

  return <ListRow title={TEXT.testCues} trailing={buttons} style={styles.cueRow} />;
}

const styles = StyleSheet.create({
  cueRow: { gap: 6, paddingVertical: SPACING.small },
  notice: { margin: SPACING.page },
});
