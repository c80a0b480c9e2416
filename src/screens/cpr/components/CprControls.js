import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants';
import { getPrimaryAction, isActionOffered } from '../../../domain/cpr/actions';
import useLogCprAction from '../../../hooks/useLogCprAction';
import useOverlays from '../../../hooks/useOverlays';
import useTapGuard from '../../../hooks/useTapGuard';
import { MESSAGES } from '../../../i18n';
import usePanelMetrics from '../hooks/usePanelMetrics';
import { ACTION_APPEARANCE } from '../options';
import CprButton from './CprButton';
import EpinephrineButtons from './EpinephrineButtons';
import RhythmSheet from './RhythmSheet';

/** Four rows of two buttons. One that does not apply is disabled in place, so that none moves. */
export default function CprControls({ record, overview }) {
  const { state } = record.cprSession;
  const { lastShock, lastRhythm, epinephrineCount } = overview;
  const { openSheet, showDialog } = useOverlays();
  const logAction = useLogCprAction();
  const { acceptTap } = useTapGuard();
  const rowStyle = [styles.row, { height: usePanelMetrics().minButtonHeight }];
  const primaryAction = getPrimaryAction(state);

  function getButtonProps(action) {
    return {
      ...ACTION_APPEARANCE[action],
      label: MESSAGES.cpr.actions[action],
      disabled: !isActionOffered(state, action),
      onPress: (tapTimeMs) => logAction(action, tapTimeMs),
    };
  }

  function logPrimaryAction(tapTimeMs) {
    if (acceptTap()) logAction(primaryAction, tapTimeMs);
  }

  function confirmStop(tapTimeMs) {
    showDialog({
      ...MESSAGES.cpr.stopDialog,
      icon: 'stop-circle-outline',
      confirmLabel: MESSAGES.cpr.actions.stop,
      isDestructive: true,
      onConfirm: () => logAction('stop', tapTimeMs),
    });
  }

  return (
    <>
      <View style={rowStyle}>
        <CprButton {...getButtonProps(primaryAction)} isFilled onPress={logPrimaryAction} />
        <CprButton {...getButtonProps('pulseCheck')} />
      </View>
      <View style={rowStyle}>
        <CprButton
          {...getButtonProps('shock')}
          detail={lastShock && describeLastShock(lastShock)}
        />
        <CprButton
          {...getButtonProps('rhythm')}
          detail={lastRhythm && MESSAGES.cpr.formatLastValue(MESSAGES.cpr.rhythms[lastRhythm])}
          onPress={(tapTimeMs) => openSheet(RhythmSheet, { call: record.call, tapTimeMs })}
        />
      </View>
      <View style={rowStyle}>
        <EpinephrineButtons record={record} doseCount={epinephrineCount} />
      </View>
      <View style={rowStyle}>
        <CprButton {...getButtonProps('rosc')} />
        <CprButton {...getButtonProps('stop')} onPress={confirmStop} />
      </View>
    </>
  );
}

function describeLastShock({ joules }) {
  const { formatJoules, formatLastValue, joulesMissing } = MESSAGES.cpr;
  return joules === null ? joulesMissing : formatLastValue(formatJoules(joules));
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.small },
});
