import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorText,
  EventDetailsFields,
  LabeledGroup,
  LabeledInput,
  Notice,
  OptionGroup,
  Sheet,
} from '../../components';
import { CPR_ACTIONS, createCprDraft } from '../../domain/cpr/drafts';
import { parseJoules } from '../../domain/cpr/joules';
import { accept, reject } from '../../domain/result';
import { formatClockTime, SECOND_MS } from '../../domain/time';
import useEventForm from '../../hooks/useEventForm';
import { useStores } from '../../hooks/useStores';
import { formatError, MESSAGES } from '../../i18n';
import { ACTION_APPEARANCE, JOULES_OPTIONS, RHYTHM_OPTIONS } from './options';

const ENTERED_ACTIONS = CPR_ACTIONS.filter((action) => action !== 'cycleEnd');
const TEXT = MESSAGES.cpr.eventSheet;

/** Edits target.event, or adds a CPR event that is chosen from `actions` under `title`. */
export default function CprEventSheet({
  target,
  actions = ENTERED_ACTIONS,
  title = TEXT.addTitle,
}) {
  const { event } = target;
  const { calls, config } = useStores();
  const form = useEventForm(target);
  const [initialFields] = useState({
    action: event?.action ?? null,
    joulesText: String(event?.joules ?? ''),
    rhythm: event?.rhythm ?? null,
  });
  const [fields, setFields] = useState(initialFields);
  const [fieldError, setFieldError] = useState(null);
  const { action, joulesText, rhythm } = fields;
  const isCycleEnd = action === 'cycleEnd';

  function changeFields(changes) {
    setFields({ ...fields, ...changes });
    setFieldError(null);
  }

  // The call's own cycle length comes first, so that today's setting does not alter an old call.
  function getCycleSeconds() {
    const { cycleNumber, nextCycleDurationMs } = calls.getState().records[target.callId].cprSession;
    return cycleNumber > 0
      ? nextCycleDurationMs / SECOND_MS
      : config.getState().settings.cycleSeconds;
  }

  function saveEvent() {
    const { value: values, error } = parseValues(fields);
    if (error) setFieldError(formatError(error));
    else if (event) form.saveDraft(values);
    else form.saveDraft(createCprDraft(action, { ...values, cycleSeconds: getCycleSeconds() }));
  }

  return (
    <Sheet
      {...(event ? ACTION_APPEARANCE[action] : { icon: 'heart', tone: 'red' })}
      title={event?.label ?? title}
      subtitle={event?.cycleNumber > 0 ? MESSAGES.cpr.formatCycle(event.cycleNumber) : null}
      onDelete={form.confirmDeletion}
      deleteLabel={MESSAGES.eventEntry.deleteEvent}
      isDirty={form.isDirty || fields !== initialFields}
      error={form.error}
      footer={<Button label={MESSAGES.common.save} onPress={saveEvent} />}
    >
      {!event && (
        <ChoiceField
          label={TEXT.action}
          options={actions.map((value) => ({
            value,
            label: MESSAGES.cpr.actions[value],
            style: styles.action,
          }))}
          value={action}
          onChange={(value) => changeFields({ action: value })}
          error={action === null && fieldError}
          isWrapped
        />
      )}
      {action === 'rhythm' && (
        <ChoiceField
          label={MESSAGES.cpr.actions.rhythm}
          options={RHYTHM_OPTIONS}
          value={rhythm}
          onChange={(value) => changeFields({ rhythm: value })}
          error={fieldError}
        />
      )}
      {action === 'shock' && (
        <JoulesField
          text={joulesText}
          onChangeText={(text) => changeFields({ joulesText: text })}
          error={fieldError}
        />
      )}
      {isCycleEnd && (
        <Notice
          tone="slate"
          icon="lock-closed-outline"
          text={TEXT.formatCycleEndNotice(formatClockTime(event.occurredAt, form.timeFormat))}
        />
      )}
      <EventDetailsFields form={form} hasTime={!isCycleEnd} hasPriorToCare={!isCycleEnd} />
    </Sheet>
  );
}

/** Returns a Result with the event values that `action` uses. */
function parseValues({ action, joulesText, rhythm }) {
  if (action === null) return reject('cprActionMissing');
  if (action === 'rhythm') return rhythm ? accept({ rhythm }) : reject('rhythmMissing');
  if (action !== 'shock') return accept({});
  const joules = parseJoules(joulesText);
  return joules.error ? joules : accept({ joules: joules.value });
}

function ChoiceField({ label, error, ...groupProps }) {
  return (
    <LabeledGroup label={label}>
      <OptionGroup label={label} {...groupProps} />
      <ErrorText text={error} />
    </LabeledGroup>
  );
}

function JoulesField({ text, onChangeText, error }) {
  return (
    <View style={styles.field}>
      <LabeledInput
        label={MESSAGES.cpr.joules}
        value={text}
        onChangeText={onChangeText}
        error={error}
        placeholder={MESSAGES.cpr.optional}
        inputMode="numeric"
        selectTextOnFocus
      />
      <OptionGroup
        label={MESSAGES.cpr.shockEnergy}
        options={JOULES_OPTIONS}
        value={parseJoules(text).value}
        onChange={(joules) => onChangeText(String(joules))}
        isEqualWidth
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  action: { flexBasis: '30%' },
});
