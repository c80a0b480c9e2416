import { formatCount, joinDetails } from './grammar';

function formatButtonCount(count) {
  return count === 0 ? 'no buttons yet' : formatCount(count, 'button');
}

export default {
  title: 'Layouts & Buttons',
  formatButtonCount,
  formatLayoutCount: (count) => formatCount(count, 'layout'),
  listHint: 'Calls and your watch use the active layout.',
  active: 'Active layout',
  formatHiddenCount: (count) => `+${count} more`,
  describeLayout: ({ columns, buttonIds }) =>
    joinDetails(`${columns} columns`, formatButtonCount(buttonIds.length)),
  formatActionsLabel: (name) => `More actions for ${name}`,
  newLayout: 'New layout',
  name: 'Name',
  namePlaceholder: 'Scene flight',
  create: 'Create',
  activate: 'Make active',
  formatActivated: (name) => `${name} is now active`,
  rename: 'Rename',
  renameLayout: 'Rename layout',
  duplicate: 'Duplicate',
  duplicateLayout: 'Duplicate layout',
  formatCopyName: (name) => `${name} copy`,
  deleteLayout: 'Delete layout',
  formatDeleteTitle: (name) => `Delete “${name}”?`,
  deleteLayoutMessage: 'Its buttons are deleted with it. Events you have logged are kept.',

  describeEditedLayout: ({ isActive, buttonIds }, watchButtonCount) =>
    joinDetails(
      isActive ? 'Active' : 'Not active',
      formatButtonCount(buttonIds.length),
      watchButtonCount > 0 && `${watchButtonCount} on watch`,
    ),
  inactiveNotice: 'Calls do not use this layout.',
  columns: 'Columns',
  gridHint: 'Tap a button to edit it. Hold and drag to move it.',
  emptyTitle: 'No buttons yet',
  emptyMessage: 'Each button logs an event in one tap. Pick from the common ones or add your own.',
  onWatch: 'On watch',
  formatPosition: (position, count) => `Position ${position} of ${count}`,
  moveActions: {
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    moveToStart: 'Move to start',
    moveToEnd: 'Move to end',
  },

  addButton: 'Add button',
  newButton: 'New button',
  editButton: 'Edit button',
  label: 'Label',
  labelPlaceholder: 'What you want to log',
  category: 'Category',
  medication: 'Medication',
  chooseMedication: 'Choose',
  dosePreset: 'One-tap dose',
  noDosePreset: 'Ask each time',
  noDrugHint: 'Without one, it logs no dose',
  cprNotice: 'Logs an event under the CPR filter. It never starts, pauses or stops the CPR timer.',
  showOnWatch: 'Show on watch',
  color: 'Color',
  toneNames: {
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    amber: 'Amber',
    red: 'Red',
    purple: 'Purple',
    slate: 'Gray',
  },
  removeButton: 'Remove button',
  remove: 'Remove',
  formatRemoveTitle: (label) => `Remove “${label}”?`,
  removeButtonMessage: 'Events you have logged with this button are kept.',

  pickCommonButtons: 'Pick from common buttons',
  commonButtons: 'Common buttons',
  commonButtonsHint: 'You can rename and recolor them later',
  formatAddButtons: (count) => (count === 0 ? 'Add buttons' : `Add ${formatButtonCount(count)}`),
  commonButtonGroups: {
    transport: 'Transport times',
    airway: 'Airway and breathing',
    circulation: 'Access and circulation',
    trauma: 'Trauma',
    assessment: 'Assessment and reports',
  },

  errors: {
    layoutNotFound: () => 'This layout has been deleted.',
    layoutNameTaken: ({ name }) => `You already have a layout named “${name}”.`,
    layoutLimitReached: ({ maxCount }) =>
      `You can keep ${maxCount} layouts. Delete one to add another.`,
    layoutIsActive: () => 'The active layout cannot be deleted. Make another one active first.',
    columnsOutOfRange: ({ min, max }) => `A layout has ${min} to ${max} columns.`,
    buttonNotFound: () => 'This button has been removed.',
    buttonLimitReached: ({ maxCount, remainingCount }) =>
      remainingCount === 0
        ? `A layout holds ${maxCount} buttons. Remove one to add another.`
        : `A layout holds ${maxCount} buttons. There is room for ${remainingCount} more.`,
    lastButtonInLayout: () => 'A layout must keep at least one button. Add another one first.',
  },
};
