import { useState } from 'react';

import { MultiSelectSheet } from '../../../components';
import { CATEGORY_ICONS } from '../../../constants';
import { getToneName } from '../../../domain/colors';
import { createButton } from '../../../domain/layouts/buttons';
import { COMMON_BUTTON_GROUPS } from '../../../domain/layouts/commonButtons';
import { foldText } from '../../../domain/text';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

/** Adds common buttons to `layout`. Those among layoutButtons are marked as added. */
export default function CommonButtonsSheet({ layout, layoutButtons }) {
  const addButtons = useConfigStore((state) => state.addButtons);
  const [sections] = useState(() => createSections(layoutButtons));

  function addSelectedButtons(items) {
    const buttons = items.map((item) => item.button);
    return addButtons(layout.id, buttons);
  }

  return (
    <MultiSelectSheet
      title={MESSAGES.layouts.commonButtons}
      subtitle={MESSAGES.layouts.commonButtonsHint}
      sections={sections}
      formatSubmitLabel={MESSAGES.layouts.formatAddButtons}
      onSubmit={addSelectedButtons}
    />
  );
}

function createSections(layoutButtons) {
  const existingLabels = new Set(layoutButtons.map((button) => foldText(button.label)));

  return Object.entries(COMMON_BUTTON_GROUPS).map(([groupName, buttonFields]) => ({
    title: MESSAGES.layouts.commonButtonGroups[groupName],
    items: buttonFields.map(createButton).map((button) => ({
      button,
      label: button.label,
      icon: CATEGORY_ICONS[button.category],
      tone: getToneName(button.color),
      isAdded: existingLabels.has(foldText(button.label)),
    })),
  }));
}
