import { CardList, ListRow, SectionLabel, Sheet } from '../../../components';
import { CATEGORY_ICONS } from '../../../constants';
import { getToneName } from '../../../domain/colors';
import { getActiveLayout } from '../../../domain/config';
import { formatDose } from '../../../domain/medications/format';
import useLayoutButtons from '../../../hooks/useLayoutButtons';
import useOverlays from '../../../hooks/useOverlays';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import CprEventSheet from '../../cpr/CprEventSheet';
import EventSheet from '../../eventEntry/EventSheet';
import MedicationSheet from '../../medications/MedicationSheet';

const TEXT = MESSAGES.review.addEvent;

const EVENT_TYPES = [
  { title: TEXT.freeText, icon: 'create-outline', tone: 'slate', sheet: EventSheet },
  {
    title: TEXT.medication,
    icon: CATEGORY_ICONS.medication,
    tone: 'purple',
    sheet: MedicationSheet,
  },
  { title: TEXT.cpr, icon: CATEGORY_ICONS.cpr, tone: 'red', sheet: CprEventSheet },
];

/** Asks what was missed, then opens the sheet that logs such an event. */
export default function AddEventSheet({ callId }) {
  const { openSheet } = useOverlays();
  const buttons = useLayoutButtons(useConfigStore(getActiveLayout));
  const target = { mode: 'add', callId };

  function openButtonSheet(button) {
    if (button.drugId === null) openSheet(EventSheet, { target, button });
    else openSheet(MedicationSheet, { target, drugId: button.drugId, buttonId: button.id });
  }

  return (
    <Sheet title={TEXT.action} subtitle={TEXT.subtitle} closesOnBackdrop>
      <CardList>
        {EVENT_TYPES.map(({ sheet, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            onPress={() => openSheet(sheet, { target })}
            {...rowProps}
          />
        ))}
      </CardList>
      {buttons.length > 0 && (
        <>
          <SectionLabel label={TEXT.buttons} />
          <CardList>
            {buttons.map((button) => (
              <ListRow
                key={button.id}
                title={button.label}
                value={button.dosePreset && formatDose(button.dosePreset)}
                icon={CATEGORY_ICONS[button.category]}
                tone={getToneName(button.color)}
                onPress={() => openButtonSheet(button)}
              />
            ))}
          </CardList>
        </>
      )}
    </Sheet>
  );
}
