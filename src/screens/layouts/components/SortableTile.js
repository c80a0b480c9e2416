import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { EventTile } from '../../../components';
import { formatDose } from '../../../domain/medications/format';
import { MESSAGES } from '../../../i18n';

/**
 * A tile of the editor's grid. Screen readers cannot drag, so it offers them move actions.
 * `onEdit` receives the button, and `onMove` its id and the target index.
 */
export default memo(function SortableTile({
  button,
  index,
  buttonCount,
  columns,
  minHeight,
  onEdit,
  onMove,
  onLayout,
}) {
  const [isPressed, setIsPressed] = useState(false);
  const editButton = useCallback(() => onEdit(button), [onEdit, button]);
  const moves = getAvailableMoves(index, buttonCount);
  const moveActions = moves.map(({ name }) => ({
    name,
    label: MESSAGES.layouts.moveActions[name],
  }));

  function runAccessibilityAction({ nativeEvent }) {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) onMove(button.id, move.targetIndex);
    else editButton();
  }

  // A Pressable would compete with the drag gesture, which Sortable.Touchable coordinates with.
  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={describeTile(button, index, buttonCount)}
      accessibilityActions={[{ name: 'activate' }, ...moveActions]}
      onAccessibilityAction={runAccessibilityAction}
      onTap={editButton}
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
      onLayout={onLayout}
      style={[{ minHeight }, isPressed && styles.pressed]}
    >
      <EventTile
        button={button}
        columns={columns}
        statusIcon={button.showOnWatch ? 'watch-outline' : null}
      />
    </Sortable.Touchable>
  );
});

function getAvailableMoves(index, buttonCount) {
  const lastIndex = buttonCount - 1;
  return [
    { name: 'moveEarlier', targetIndex: Math.max(index - 1, 0) },
    { name: 'moveLater', targetIndex: Math.min(index + 1, lastIndex) },
    { name: 'moveToStart', targetIndex: 0 },
    { name: 'moveToEnd', targetIndex: lastIndex },
  ].filter(({ targetIndex }) => targetIndex !== index);
}

function describeTile({ label, category, dosePreset, showOnWatch }, index, buttonCount) {
  const parts = [
    label,
    dosePreset && formatDose(dosePreset),
    MESSAGES.common.categories[category],
    showOnWatch && MESSAGES.layouts.onWatch,
    MESSAGES.layouts.formatPosition(index + 1, buttonCount),
  ];
  return parts.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.96 }] },
});
