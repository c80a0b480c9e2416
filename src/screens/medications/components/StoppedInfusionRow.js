import { AppText, RelativeTime } from '../../../components';
import { formatRate } from '../../../domain/medications/format';
import { MESSAGES } from '../../../i18n';
import DrugActionRow from './DrugActionRow';

/** A stopped infusion. Restart opens the sheet at its last rate. */
export default function StoppedInfusionRow({ drug, course, onOpenEntry }) {
  const messages = MESSAGES.medications.tab;
  const openStart = (tapTimeMs) => onOpenEntry(tapTimeMs, drug.id, 'infusionStart');

  return (
    <DrugActionRow
      drugName={drug.name}
      action={{ label: messages.restart, onPress: openStart }}
      onPress={openStart}
    >
      <AppText variant="caption" color="onSurfaceMuted">
        {messages.formatLastRate(formatRate(course.lastRateEvent))} ·{' '}
        <RelativeTime time={course.stopEvent.occurredAt} />
      </AppText>
    </DrugActionRow>
  );
}
