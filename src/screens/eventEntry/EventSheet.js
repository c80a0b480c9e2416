import { useState } from 'react';

import { Button, EventDetailsFields, LabeledInput, Sheet } from '../../components';
import { CATEGORY_ICONS } from '../../constants';
import { CATEGORY_COLORS, getToneName } from '../../domain/colors';
import { createButtonDraft, createFreeTextDraft } from '../../domain/events';
import { LIMITS } from '../../domain/limits';
import { accept } from '../../domain/result';
import { parseRequiredText } from '../../domain/text';
import useEventForm from '../../hooks/useEventForm';
import { formatError, MESSAGES } from '../../i18n';

const FREE_TEXT_SUBJECT = { category: 'event', color: CATEGORY_COLORS.event };

/** Logs, adds or edits a button event or, with neither `button` nor target.event, free text. */
export default function EventSheet({ target, button }) {
  const form = useEventForm(target);
  const { event } = target;
  const { label: initialText = '', category, color } = event ?? button ?? FREE_TEXT_SUBJECT;
  const isNewFreeText = !event && !button;
  const isFreeText = isNewFreeText || event?.type === 'freeText';
  const maxLength = LIMITS.eventLabelLength + (isNewFreeText ? LIMITS.noteLength : 0);
  const [text, setText] = useState(initialText);
  const [textError, setTextError] = useState(null);

  function createDraft() {
    if (button) return accept(createButtonDraft(button));
    if (isNewFreeText) return createFreeTextDraft(text);
    const label = parseRequiredText(text, { field: 'event', maxLength });
    return label.error ? label : accept({ label: label.value });
  }

  function changeText(nextText) {
    setText(nextText);
    setTextError(null);
  }

  function saveEvent() {
    const draft = createDraft();
    if (draft.error) setTextError(formatError(draft.error));
    else form.saveDraft(draft.value);
  }

  return (
    <Sheet
      title={isFreeText ? MESSAGES.eventEntry.freeText : initialText}
      subtitle={isFreeText ? null : MESSAGES.common.categories[category]}
      icon={isFreeText ? 'create-outline' : CATEGORY_ICONS[category]}
      tone={getToneName(color)}
      isDirty={form.isDirty || text !== initialText}
      onDelete={form.confirmDeletion}
      deleteLabel={MESSAGES.eventEntry.deleteEvent}
      error={form.error}
      footer={<Button label={MESSAGES.common.save} onPress={saveEvent} />}
    >
      {isFreeText && (
        <LabeledInput
          label={MESSAGES.eventEntry.event}
          placeholder={MESSAGES.eventEntry.eventPlaceholder}
          value={text}
          onChangeText={changeText}
          error={textError}
          maxLength={maxLength}
          autoFocus={isNewFreeText}
          hasReminder
          multiline
        />
      )}
      <EventDetailsFields form={form} hasNote={!isNewFreeText} />
    </Sheet>
  );
}
