import { Fragment, memo, useCallback, useState } from 'react';

import useDeferredItems from '../hooks/useDeferredItems';
import useOverlays from '../hooks/useOverlays';
import { formatError, MESSAGES } from '../i18n';
import Badge from './Badge';
import Button from './Button';
import CardList from './CardList';
import Checkbox from './Checkbox';
import ListRow from './ListRow';
import SectionLabel from './SectionLabel';
import Sheet from './Sheet';

/**
 * Picks several items. `sections` is `[{ title, items }]`, and an item is `{ label, description?,
 * icon?, tone?, isAdded? }` plus any fields of the caller's. `onSubmit(items)` receives the
 * selection in the order picked and returns a Result. `formatSubmitLabel` receives its count.
 */
export default function MultiSelectSheet({
  title,
  subtitle,
  sections,
  formatSubmitLabel,
  onSubmit,
}) {
  const { closeSheet } = useOverlays();
  const [selectedItems, setSelectedItems] = useState([]);
  const [error, setError] = useState(null);
  const mountedItems = useDeferredItems(sections.flatMap((section) => section.items));
  const isMounted = (item) => mountedItems.includes(item);

  const toggleItem = useCallback((item) => {
    setError(null);
    setSelectedItems((items) =>
      items.includes(item) ? items.filter((other) => other !== item) : [...items, item],
    );
  }, []);

  function submitSelection() {
    const result = onSubmit(selectedItems);
    if (result.error) setError(formatError(result.error));
    else closeSheet();
  }

  const hasSelection = selectedItems.length > 0;
  const submitLabel = formatSubmitLabel(selectedItems.length);

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isDirty={hasSelection}
      error={error}
      footer={<Button label={submitLabel} disabled={!hasSelection} onPress={submitSelection} />}
    >
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionLabel label={section.title} />
          <CardList>
            {section.items.filter(isMounted).map((item) => (
              <SelectableRow
                key={item.label}
                item={item}
                isSelected={selectedItems.includes(item)}
                onToggle={toggleItem}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
    </Sheet>
  );
}

const SelectableRow = memo(function SelectableRow({ item, isSelected, onToggle }) {
  const { label, description, icon, tone, isAdded = false } = item;
  const trailing = isAdded ? (
    <Badge label={MESSAGES.common.alreadyAdded} icon="checkmark" />
  ) : (
    <Checkbox isChecked={isSelected} />
  );

  return (
    <ListRow
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected || isAdded}
      disabled={isAdded}
      icon={icon}
      tone={tone}
      title={label}
      subtitle={description}
      trailing={trailing}
      onPress={() => onToggle(item)}
    />
  );
});
