import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import EventTile from '../../../components/EventTile';

// Each render of a grid button renders its EventTile once.
jest.mock('../../../components/EventTile', () => jest.fn(() => null));

const getRenderedLabels = () => EventTile.mock.calls.map(([{ button }]) => button.label);

async function renderGrid() {
  const app = await renderActiveCall({ buttons: ['Intubation', 'IO access', 'Suction'] });
  await pressControl('Suction');
  EventTile.mockClear();
  return app;
}

test('a clock tick re-renders no grid button', async () => {
  const { advanceTime } = await renderGrid();

  await advanceTime(3000);

  expect(screen.getByRole('timer', { name: 'Call time 00:03' })).toBeOnTheScreen();
  expect(getRenderedLabels()).toEqual([]);
});

test('Home mounts no call timer while it is under Active Call', async () => {
  await renderGrid();

  expect(screen.getAllByLabelText(/^Call time/, { includeHiddenElements: true })).toHaveLength(1);
});

test('a tap re-renders no other grid button', async () => {
  await renderGrid();

  await pressControl('Intubation');

  expect(getRenderedLabels()).toEqual(['Intubation']);
});
