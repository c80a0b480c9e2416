import { screen } from '@testing-library/react-native';

import { createLabels } from '../../../domain/layouts/__tests__/createTestConfig';
import { getButton, getTileLabels, renderLayoutList } from './renderLayouts';

function renderWithLayouts(names) {
  return renderLayoutList({
    buttons: ['Intubation', 'IO access'],
    arrange: (stores) => names.forEach((name) => stores.config.getState().addLayout(name)),
  });
}

async function selectMenuItem(user, layoutName, itemName) {
  await user.press(getButton(`More actions for ${layoutName}`));
  await user.press(getButton(itemName));
}

test('New layout opens the editor on a blank layout', async () => {
  const { user } = await renderWithLayouts([]);
  await user.press(getButton('New layout'));

  await user.paste(screen.getByLabelText('Name'), 'Neonatal');
  await user.press(getButton('Create'));

  expect(screen.getByRole('heading', { name: 'Neonatal' })).toBeOnTheScreen();
  expect(screen.getByText('No buttons yet')).toBeOnTheScreen();
});

test.each([
  ['   ', 'The name cannot be blank.'],
  ['x'.repeat(33), 'The name is 3 characters too long. The limit is 30.'],
  ['my LAYOUT', 'You already have a layout named “My layout”.'],
])('the name %p is rejected and stays in the input', async (name, expectedMessage) => {
  const { user } = await renderWithLayouts([]);
  await user.press(getButton('New layout'));

  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(getButton('Create'));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

test('the layout limit is reported before a name is typed', async () => {
  const { user } = await renderWithLayouts(createLabels(19));

  await user.press(getButton('New layout'));

  expect(screen.getByText('You can keep 20 layouts. Delete one to add another.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Make active replaces the active layout', async () => {
  const { user, readStoredConfig } = await renderWithLayouts(['Neonatal']);

  await user.press(getButton('Make active, Neonatal'));

  const { layouts } = await readStoredConfig();
  expect(layouts).toMatchObject([{ isActive: false }, { name: 'Neonatal', isActive: true }]);
});

test('Rename changes the name in the list', async () => {
  const { user } = await renderWithLayouts([]);
  await selectMenuItem(user, 'My layout', 'Rename');

  await user.paste(screen.getByLabelText('Name'), 'Scene flight');
  await user.press(getButton('Save'));

  expect(getButton('Scene flight, 2 columns · 2 buttons')).toBeOnTheScreen();
});

test('Duplicate opens a copy with the same buttons', async () => {
  const { user } = await renderWithLayouts([]);
  await selectMenuItem(user, 'My layout', 'Duplicate');

  await user.press(getButton('Create'));

  expect(screen.getByRole('heading', { name: 'My layout copy' })).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['Intubation', 'IO access']);
});

test('Delete layout removes an inactive layout after confirmation', async () => {
  const { user, readStoredConfig } = await renderWithLayouts(['Neonatal']);
  await selectMenuItem(user, 'Neonatal', 'Delete layout');

  await user.press(getButton('Delete'));

  expect((await readStoredConfig()).layouts).toMatchObject([{ name: 'My layout' }]);
});

test('deleting a layout from its editor returns to the list', async () => {
  const { user } = await renderWithLayouts(['Neonatal']);
  await user.press(getButton(/^Neonatal/));
  await user.press(getButton('More actions'));
  await user.press(getButton('Delete layout'));

  await user.press(getButton('Delete'));

  expect(screen.getByText('1 layout')).toBeOnTheScreen();
});

test('deleting the active layout is refused with the reason', async () => {
  const { user } = await renderWithLayouts(['Neonatal']);

  await selectMenuItem(user, 'My layout', 'Delete layout');

  expect(screen.getByText(/^The active layout cannot be deleted/)).toBeOnTheScreen();
});
