import CprButton from '../components/CprButton';
import { getTimer, renderRunningCpr } from './renderCpr';

jest.mock('../components/CprButton', () =>
  jest.fn(jest.requireActual('../components/CprButton').default),
);

test('a clock tick re-renders no CPR button', async () => {
  const { advanceToSecond } = await renderRunningCpr();
  CprButton.mockClear();

  await advanceToSecond(10);

  expect(getTimer('Cycle time left 1:50')).toBeOnTheScreen();
  expect(CprButton).not.toHaveBeenCalled();
});

test('a whole cycle makes one storage write', async () => {
  const { advanceToSecond, services } = await renderRunningCpr();
  const initialWriteCount = services.storage.writtenKeys.length;

  await advanceToSecond(125);

  expect(services.storage.writtenKeys.slice(initialWriteCount)).toEqual([
    expect.stringMatching(/^call:/),
  ]);
});
