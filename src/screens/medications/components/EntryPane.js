import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, OptionGroup } from '../../../components';
import { TARGET_SIZE } from '../../../constants';
import { acceptsRoute, MEDICATION_KINDS } from '../../../domain/medications/drafts';
import { getFieldName, isKindAvailable } from '../../../domain/medications/entry';
import { getRateStep } from '../../../domain/medications/rateSteps';
import useKeypadMetrics from '../../../hooks/useKeypadMetrics';
import { MESSAGES } from '../../../i18n';
import { getEntryCaption } from '../entryCaption';
import QuantityEditor from './QuantityEditor';

/**
 * The kind and quantity of an entry; `onChange` receives the changed properties. Every kind has the
 * same height, so no control moves.
 */
export default function EntryPane({ form, medication, error, onChange, onOpenChoices }) {
  const messages = MESSAGES.medications;
  const metrics = useKeypadMetrics();
  const { entry, course } = medication;
  const fieldName = getFieldName(entry.kind);
  const caption = getEntryCaption(medication, form);

  const kindOptions = MEDICATION_KINDS.map((kind) => ({
    value: kind,
    label: messages.kinds[kind],
    disabled: kind !== form.target.event?.kind && !isKindAvailable(kind, Boolean(course)),
    // Only the label with two words may wrap.
    style: kind !== 'infusionStart' && styles.singleWordOption,
  }));

  return (
    <View style={{ gap: metrics.gap, minHeight: getPaneHeight(metrics) }}>
      <OptionGroup
        label={messages.sheet.kind}
        options={kindOptions}
        value={entry.kind}
        onChange={(kind) => onChange({ kind })}
      />
      {fieldName ? (
        <QuantityEditor
          key={fieldName}
          fieldName={fieldName}
          field={entry[fieldName]}
          caption={caption}
          error={error}
          rateStep={
            fieldName === 'rate'
              ? getRateStep(course, entry.rate.stepBaseText, entry.rate.unit)
              : null
          }
          hasRoute={acceptsRoute(entry.kind)}
          onChange={(field) => onChange({ [fieldName]: field })}
          onOpenChoices={onOpenChoices}
        />
      ) : (
        <Card style={styles.stopCard}>
          <EmptyState
            icon="stop-circle-outline"
            tone="purple"
            title={messages.sheet.stopTitle}
            message={caption.text}
          />
        </Card>
      )}
    </View>
  );
}

/** The height with the display, three option rows and four keypad rows. */
function getPaneHeight({ displayHeight, keyHeight, gap }) {
  return displayHeight + 3 * (TARGET_SIZE.regular + gap) + 4 * (keyHeight + gap);
}

const styles = StyleSheet.create({
  singleWordOption: { flexShrink: 0 },
  stopCard: { flexGrow: 1 },
});
