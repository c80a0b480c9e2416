import { OptionButton, OptionGroup } from '../../../components';
import { COMMON_JOULES, parseJoules } from '../../../domain/cpr/joules';
import useOverlays from '../../../hooks/useOverlays';
import useServices from '../../../hooks/useServices';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { runBestEffort } from '../../../services/runBestEffort';
import { ACTION_APPEARANCE, JOULES_OPTIONS } from '../options';
import IntegerSheet from './IntegerSheet';

/** Sets the energy of `shock`, which is already logged. The row stays, so a wrong tap is corrected. */
export default function JoulesOptions({ shock }) {
  const { haptics } = useServices();
  const { openSheet } = useOverlays();
  const editEvent = useCallStore((state) => state.editEvent);
  const hasOtherJoules = shock.joules !== null && !COMMON_JOULES.includes(shock.joules);

  function saveJoules(joules) {
    editEvent(shock.callId, shock.id, { joules });
    runBestEffort(() => haptics.confirmTap());
  }

  function openJoulesSheet() {
    openSheet(IntegerSheet, {
      ...ACTION_APPEARANCE.shock,
      title: MESSAGES.cpr.shockEnergy,
      label: MESSAGES.cpr.joules,
      unit: MESSAGES.cpr.joulesUnit,
      initialValue: shock.joules,
      parseText: parseJoules,
      onSave: saveJoules,
    });
  }

  return (
    <OptionGroup
      label={MESSAGES.cpr.shockEnergy}
      options={JOULES_OPTIONS}
      value={shock.joules}
      onChange={saveJoules}
    >
      <OptionButton
        label={hasOtherJoules ? MESSAGES.cpr.formatJoules(shock.joules) : MESSAGES.cpr.otherJoules}
        isSelected={hasOtherJoules}
        onPress={openJoulesSheet}
      />
    </OptionGroup>
  );
}
