import { screen } from '@testing-library/react-native';

import { getButton, pressControl, runAccessibilityAction } from '../../../../dev/testing/controls';
import { createLabels } from '../../../domain/layouts/__tests__/createTestConfig';
import { getTileLabels, renderLayoutEditor } from './renderLayouts';

const findCheckbox = (name) => screen.findByRole('checkbox', { name });

test('the column count is stored', async () => {
  const { readStoredConfig } = await renderLayoutEditor({ buttons: ['A'] });

  await pressControl('4', 'radio');

  expect((await readStoredConfig()).layouts).toMatchObject([{ columns: 4 }]);
});

test.each([
  ['moveEarlier', ['A', 'C', 'B', 'D', 'E']],
  ['moveLater', ['A', 'B', 'D', 'C', 'E']],
  ['moveToStart', ['C', 'A', 'B', 'D', 'E']],
  ['moveToEnd', ['A', 'B', 'D', 'E', 'C']],
])('the accessibility action %s reorders the grid', async (actionName, expectedLabels) => {
  await renderLayoutEditor({ buttons: ['A', 'B', 'C', 'D', 'E'] });

  runAccessibilityAction(/^C,/, actionName);

  expect(getTileLabels()).toEqual(expectedLabels);
});

test('the first tile offers no move toward the start', async () => {
  await renderLayoutEditor({ buttons: ['A', 'B'] });

  const actionNames = getButton(/^A,/).props.accessibilityActions.map((action) => action.name);

  expect(actionNames).toEqual(['activate', 'moveLater', 'moveToEnd']);
});

test('the button limit is reported before a label is typed', async () => {
  await renderLayoutEditor({ buttons: createLabels(60) });

  await pressControl('Add button');

  expect(screen.getByText(/^A layout holds 60 buttons. Remove one/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Label')).toBeNull();
});

describe('Pick from common buttons', () => {
  async function pickTwoButtons(buttons) {
    const { user } = await renderLayoutEditor({ buttons });
    await pressControl('Pick from common buttons');
    await user.press(await findCheckbox('IO access'));
    await user.press(await findCheckbox('Intubation'));
    await pressControl('Add 2 buttons');
  }

  test('appends the buttons in the order picked', async () => {
    await pickTwoButtons(['Suction']);

    expect(getTileLabels()).toEqual(['Suction', 'IO access', 'Intubation']);
  });

  test('keeps a selection that exceeds the limit', async () => {
    await pickTwoButtons(createLabels(59));

    expect(screen.getByRole('alert')).toHaveTextContent(/There is room for 1 more/);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('disables a button that the layout already has', async () => {
    await renderLayoutEditor({ buttons: ['intubation'] });

    await pressControl('Pick from common buttons');

    expect(await findCheckbox('Intubation')).toBeDisabled();
  });
});
