import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { OptionButton, OptionGroup } from '../../../components';
import { MAX_FONT_SCALE, TARGET_SIZE } from '../../../constants';
import { STANDARD_CHOICES } from '../../../domain/medications/units';
import useFrame from '../../../hooks/useFrame';
import useTapGuard from '../../../hooks/useTapGuard';
import { MESSAGES } from '../../../i18n';

const CHARACTER_WIDTH = 8.6;
const OPTION_INSETS = 11;
const OPTION_GAP = 6;

/**
 * One line with the first choices of choiceField ('unit', 'rateUnit' or 'route'), the current
 * value and "More…". If isOptional, pressing the selected choice clears it.
 */
export default function ChoiceRow({
  choiceField,
  value,
  isOptional = false,
  onChange,
  onOpenChoices,
}) {
  const messages = MESSAGES.medications;
  const { contentWidth } = useFrame();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.fixedSlot);
  // The initial value stays in the row after another is selected, so that no option moves.
  const [initialValue] = useState(value);
  const { recordTap, isDoubleTap } = useTapGuard();

  const initialChoices = getVisibleChoices(choiceField, initialValue, contentWidth, fontScale);
  const choices =
    value === null || initialChoices.includes(value)
      ? initialChoices
      : getVisibleChoices(choiceField, value, contentWidth, fontScale);

  function selectChoice(choice) {
    if (choice !== value) {
      recordTap();
      onChange(choice);
    } else if (isOptional && !isDoubleTap()) {
      onChange(null);
    }
  }

  return (
    <OptionGroup
      label={messages.fields[choiceField]}
      options={choices.map((choice) => ({ value: choice, label: choice }))}
      value={value}
      onChange={selectChoice}
    >
      <OptionButton
        role="button"
        label={messages.choices.more}
        aria-label={messages.choices.formatMore(choiceField)}
        onPress={() => onOpenChoices(choiceField)}
      />
    </OptionGroup>
  );
}

/** Returns the longest prefix of the standard choices that fits in rowWidth with requiredChoice. */
function getVisibleChoices(choiceField, requiredChoice, rowWidth, fontScale) {
  const standardChoices = STANDARD_CHOICES[choiceField];
  const requiredChoices = requiredChoice === null ? [] : [requiredChoice];
  const candidates = standardChoices.map((_, index) => [
    ...new Set([...standardChoices.slice(0, index + 1), ...requiredChoices]),
  ]);
  return (
    candidates.findLast((choices) => estimateRowWidth(choices, fontScale) <= rowWidth) ??
    requiredChoices
  );
}

function estimateRowWidth(choices, fontScale) {
  return [...choices, MESSAGES.medications.choices.more]
    .map((label) => label.length * CHARACTER_WIDTH * fontScale + OPTION_INSETS)
    .reduce((sum, width) => sum + Math.max(width, TARGET_SIZE.regular) + OPTION_GAP, -OPTION_GAP);
}
