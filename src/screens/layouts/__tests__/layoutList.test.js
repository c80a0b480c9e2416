import { screen } from '@testing-library/react-native';

import { getButton, pasteText, pressControl } from '../../../../dev/testing/controls';
import { createLabels } from '../../../domain/layouts/__tests__/createTestConfig';
import { getTileLabels, renderLayoutList } from './renderLayouts';

function renderWithLayouts(names) {
  return renderLayoutList({
    buttons: ['Intubation', 'IO access'],
    arrange: (stores) => names.forEach((name) => stores.config.getState().addLayout(name)),
  });
}

async function selectMenuItem(layoutName, itemName) {
  await pressControl(`More actions for ${layoutName}`);
  await pressControl(itemName);
}

test('New layout opens the editor on a blank layout', async () => {
  await renderWithLayouts([]);
  await pressControl('New layout');

  await pasteText('Name', 'Neonatal');
  await pressControl('Create');

  expect(screen.getByRole('heading', { name: 'Neonatal' })).toBeOnTheScreen();
  expect(screen.getByText('No buttons yet')).toBeOnTheScreen();
});

test.each([
  ['   ', 'The name cannot be blank.'],
  ['x'.repeat(33), 'The name is 3 characters too long. The limit is 30.'],
  ['my LAYOUT', 'You already have a layout named “My layout”.'],
])('the name %p is rejected and stays in the input', async (name, expectedMessage) => {
  await renderWithLayouts([]);
  await pressControl('New layout');

  await pasteText('Name', name);
  await pressControl('Create');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

test('the layout limit is reported before a name is typed', async () => {
  await renderWithLayouts(createLabels(19));

  await pressControl('New layout');

  expect(screen.getByText('You can keep 20 layouts. Delete one to add another.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Make active replaces the active layout', async () => {
  const { readStoredConfig } = await renderWithLayouts(['Neonatal']);

  await pressControl('Make active, Neonatal');

  const { layouts } = await readStoredConfig();
  expect(layouts).toMatchObject([{ isActive: false }, { name: 'Neonatal', isActive: true }]);
});

test('Rename changes the name in the list', async () => {
  await renderWithLayouts([]);
  await selectMenuItem('My layout', 'Rename');

  await pasteText('Name', 'Scene flight');
  await pressControl('Save');

  expect(getButton('Scene flight, 2 columns · 2 buttons')).toBeOnTheScreen();
});

test('Duplicate opens a copy with the same buttons', async () => {
  await renderWithLayouts([]);
  await selectMenuItem('My layout', 'Duplicate');

  await pressControl('Create');

  expect(screen.getByRole('heading', { name: 'My layout copy' })).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['Intubation', 'IO access']);
});

test('Delete layout removes an inactive layout after confirmation', async () => {
  const { readStoredConfig } = await renderWithLayouts(['Neonatal']);
  await selectMenuItem('Neonatal', 'Delete layout');

  await pressControl('Delete');

  expect((await readStoredConfig()).layouts).toMatchObject([{ name: 'My layout' }]);
});

test('deleting a layout from its editor returns to the list', async () => {
  await renderWithLayouts(['Neonatal']);
  await pressControl(/^Neonatal/);
  await pressControl('More actions');
  await pressControl('Delete layout');

  await pressControl('Delete');

  expect(screen.getByText('1 layout')).toBeOnTheScreen();
});

test('deleting the active layout is rejected with the reason', async () => {
  await renderWithLayouts(['Neonatal']);

  await selectMenuItem('My layout', 'Delete layout');

  expect(screen.getByText(/^The active layout cannot be deleted/)).toBeOnTheScreen();
});
