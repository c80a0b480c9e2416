import { AppText, LabeledGroup, LabeledInput } from '../../../components';
import { LIMITS } from '../../../domain/limits';
import { MESSAGES } from '../../../i18n';
import ChoiceList from './ChoiceList';
import ChoiceRow from './ChoiceRow';

const DRUG_KEYS = { unit: 'defaultUnit', rateUnit: 'defaultRateUnit' };

/** Name and default units, bound to `form` from useDrugForm. */
export default function DrugFields({ form }) {
  const messages = MESSAGES.medications.editor;

  function getChoiceProps(choiceField) {
    const drugKey = DRUG_KEYS[choiceField];
    return {
      choiceField,
      value: form.fields[drugKey],
      isOptional: choiceField === 'rateUnit',
      onChange: (value) => form.changeFields({ [drugKey]: value }),
    };
  }

  if (form.openChoiceField) return <ChoiceList {...getChoiceProps(form.openChoiceField)} />;

  const optionalHint = (
    <AppText variant="caption" color="onSurfaceMuted">
      {messages.optional}
    </AppText>
  );

  return (
    <>
      <LabeledInput
        label={messages.name}
        value={form.fields.name}
        onChangeText={(name) => form.changeFields({ name })}
        error={form.error}
        maxLength={LIMITS.drugNameLength}
        autoFocus={form.fields.name === ''}
        hasReminder
      />
      <LabeledGroup label={messages.defaultUnit}>
        <ChoiceRow {...getChoiceProps('unit')} onOpenChoices={form.setOpenChoiceField} />
      </LabeledGroup>
      <LabeledGroup label={messages.defaultRateUnit} trailing={optionalHint}>
        <ChoiceRow {...getChoiceProps('rateUnit')} onOpenChoices={form.setOpenChoiceField} />
      </LabeledGroup>
    </>
  );
}
