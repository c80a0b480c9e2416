import { StyleSheet, View } from 'react-native';

import { Keypad, QuantityDisplay } from '../../../components';
import {
  applyKey,
  applyRateStep,
  setFieldRoute,
  setFieldText,
  setFieldUnit,
} from '../../../domain/medications/quantityField';
import useFrame from '../../../hooks/useFrame';
import useKeypadMetrics from '../../../hooks/useKeypadMetrics';
import { MESSAGES } from '../../../i18n';
import ChoiceRow from './ChoiceRow';
import RateStepButton, { RATE_STEP_BUTTON_WIDTH } from './RateStepButton';

const UNIT_FIELDS = { amount: 'unit', rate: 'rateUnit' };

/**
 * Edits the quantity `field` named fieldName ('amount' or 'rate'). rateStep adds − and +.
 * `onChange` receives the changed field, and `onOpenChoices` the choiceField of a "More…".
 */
export default function QuantityEditor({
  fieldName,
  field,
  caption = null,
  error,
  rateStep = null,
  hasRoute = true,
  onChange,
  onOpenChoices,
}) {
  const { gap } = useKeypadMetrics();
  const { contentWidth } = useFrame();
  const hasSteps = rateStep !== null;

  function renderStepButton(delta) {
    const steppedField = applyRateStep(field, delta);
    return (
      <RateStepButton
        delta={delta}
        disabled={steppedField === field}
        onPress={() => onChange(steppedField)}
      />
    );
  }

  return (
    <View style={[styles.editor, { gap }]}>
      <View style={[styles.displayRow, { gap }]}>
        {hasSteps && renderStepButton(-rateStep)}
        <QuantityDisplay
          label={MESSAGES.medications.fields[fieldName]}
          field={field}
          caption={caption}
          error={error}
          width={contentWidth - (hasSteps ? 2 * (RATE_STEP_BUTTON_WIDTH + gap) : 0)}
          onChangeText={(text) => onChange(setFieldText(field, text))}
        />
        {hasSteps && renderStepButton(rateStep)}
      </View>
      <ChoiceRow
        choiceField={UNIT_FIELDS[fieldName]}
        value={field.unit}
        onChange={(unit) => onChange(setFieldUnit(field, unit))}
        onOpenChoices={onOpenChoices}
      />
      {hasRoute && (
        <ChoiceRow
          choiceField="route"
          value={field.route}
          isOptional
          onChange={(route) => onChange(setFieldRoute(field, route))}
          onOpenChoices={onOpenChoices}
        />
      )}
      <Keypad onKeyPress={(key) => onChange(applyKey(field, key))} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1 },
  displayRow: { flexGrow: 1, flexDirection: 'row' },
});
