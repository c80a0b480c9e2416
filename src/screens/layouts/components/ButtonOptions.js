import {
  CardList,
  LabeledGroup,
  ListRow,
  Notice,
  OptionGroup,
  SwitchField,
} from '../../../components';
import { CATEGORIES } from '../../../domain/events';
import { changeCategory } from '../../../domain/layouts/buttonForm';
import { formatDose } from '../../../domain/medications/format';
import { MESSAGES } from '../../../i18n';
import ColorField from './ColorField';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: MESSAGES.common.categories[value],
}));

/** The button editor's controls below the label. `onChange` receives the whole changed `fields`. */
export default function ButtonOptions({ fields, drug, onChange, onEditDrug, onEditDosePreset }) {
  const { layouts } = MESSAGES;
  const isShortcut = fields.category === 'medication';

  return (
    <>
      <LabeledGroup label={layouts.category}>
        <OptionGroup
          label={layouts.category}
          options={CATEGORY_OPTIONS}
          value={fields.category}
          onChange={(category) => onChange(changeCategory(fields, category))}
          isWrapped
        />
        {fields.category === 'cpr' && <Notice text={layouts.cprNotice} tone="slate" />}
      </LabeledGroup>
      <CardList>
        {isShortcut && (
          <ListRow
            title={layouts.medication}
            subtitle={drug ? null : layouts.noDrugHint}
            value={drug?.name ?? layouts.chooseMedication}
            onPress={onEditDrug}
          />
        )}
        {isShortcut && drug && (
          <ListRow
            title={layouts.dosePreset}
            value={fields.dosePreset ? formatDose(fields.dosePreset) : layouts.noDosePreset}
            onPress={onEditDosePreset}
          />
        )}
        <SwitchField
          label={layouts.showOnWatch}
          value={fields.showOnWatch}
          onChange={(showOnWatch) => onChange({ ...fields, showOnWatch })}
        />
      </CardList>
      <LabeledGroup label={layouts.color}>
        <ColorField value={fields.color} onChange={(color) => onChange({ ...fields, color })} />
      </LabeledGroup>
    </>
  );
}
