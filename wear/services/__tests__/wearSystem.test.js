import { requireNativeModule } from 'expo';

import { createWearSystemService } from '../wearSystem';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const nativeModule = {
  enableRotaryScrolling: jest.fn(),
  showOngoingActivity: jest.fn(),
  hideOngoingActivity: jest.fn(),
  returnToWatchFace: jest.fn(),
};
requireNativeModule.mockImplementation((name) => ({ WearSystem: nativeModule })[name]);

test('showOngoingActivity passes title and elapsedMs as positional arguments', () => {
  createWearSystemService().showOngoingActivity({ title: 'Call in progress', elapsedMs: 4000 });

  expect(nativeModule.showOngoingActivity).toHaveBeenCalledWith('Call in progress', 4000);
});

test.each(['enableRotaryScrolling', 'hideOngoingActivity', 'returnToWatchFace'])(
  '%s calls the native function',
  (name) => {
    createWearSystemService()[name]();

    expect(nativeModule[name]).toHaveBeenCalledWith();
  },
);
