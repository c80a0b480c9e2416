import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '../keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
});

test('activate first releases a tag left by a destroyed activity', async () => {
  await createKeepAwakeService().activate();

  expect(deactivateKeepAwake.mock.invocationCallOrder[0]).toBeLessThan(
    activateKeepAwakeAsync.mock.invocationCallOrder[0],
  );
});

test('deactivate releases the tag that activate acquired', async () => {
  const keepAwake = createKeepAwakeService();

  await keepAwake.activate();
  deactivateKeepAwake.mockClear();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('activeCall');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('activeCall');
});

test('a rejection reaches the caller, so it is never unhandled', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('no current activity'));

  await expect(createKeepAwakeService().activate()).rejects.toThrow('no current activity');
});
