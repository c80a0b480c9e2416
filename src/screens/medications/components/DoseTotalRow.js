import { AppText, RelativeTime } from '../../../components';
import { formatDose } from '../../../domain/medications/format';
import { MESSAGES } from '../../../i18n';
import DrugActionRow from './DrugActionRow';

/** The doses of one drug in this call. repeatableDose is the event that Repeat copies, or null. */
export default function DoseTotalRow({
  drug,
  total,
  repeatableDose,
  onOpenEntry,
  onRepeat,
  onEdit,
}) {
  const messages = MESSAGES.medications.tab;
  const { given, priorToCare } = total;
  const openDose = (tapTimeMs) => onOpenEntry(tapTimeMs, drug.id, repeatableDose?.kind ?? 'dose');

  function getAction() {
    if (given?.lastEvent.amount === null) {
      const onPress = () => onEdit(given.lastEvent);
      return { label: messages.enterAmount, variant: 'tinted', tone: 'amber', onPress };
    }
    if (!repeatableDose) return { label: messages.logDose, onPress: openDose };
    const onPress = (tapTimeMs) => onRepeat(tapTimeMs, drug, repeatableDose);
    return { label: messages.repeat, detail: formatDose(repeatableDose), onPress };
  }

  return (
    <DrugActionRow drugName={drug.name} action={getAction()} onPress={openDose}>
      {given && (
        <AppText variant="caption" color="onSurfaceMuted">
          {describeSubtotal(given)} · <RelativeTime time={given.lastEvent.occurredAt} />
        </AppText>
      )}
      {priorToCare && (
        <AppText variant="caption" color="onSurfaceMuted">
          {messages.formatPriorTotal(describeSubtotal(priorToCare))}
        </AppText>
      )}
    </DrugActionRow>
  );
}

function describeSubtotal(subtotal) {
  const { describeTotal, tab } = MESSAGES.medications;
  const total = describeTotal(subtotal);
  if (subtotal.doseCount === 1) return total;
  return tab.formatRepeatedTotal(subtotal.doseCount, total, subtotal.missingAmountCount === 0);
}
