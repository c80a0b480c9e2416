import { setFieldRoute, setFieldUnit } from '../../../domain/medications/quantityField';
import ChoiceList from './ChoiceList';

/** The ChoiceList behind a QuantityEditor's "More…". `onChange` receives the changed field. */
export default function QuantityChoiceList({ choiceField, field, onChange }) {
  const isRoute = choiceField === 'route';
  const setChoice = isRoute ? setFieldRoute : setFieldUnit;

  return (
    <ChoiceList
      choiceField={choiceField}
      value={isRoute ? field.route : field.unit}
      isOptional={isRoute}
      onChange={(choice) => onChange(setChoice(field, choice))}
    />
  );
}
