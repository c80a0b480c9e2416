import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderActiveCall } from '../../../dev/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

afterEach(() => {
  jest.clearAllMocks();
});

describe("Android's back action", () => {
  const listeners = new Set();

  // React Native calls the listeners from the newest until one returns true.
  const pressBack = () => act(() => [...listeners].reverse().some((listener) => listener()));

  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  test('closes a sheet and stays on the screen', async () => {
    const { user } = await renderActiveCall();
    await user.press(getButton('Free text'));

    pressBack();

    expect(screen.queryByLabelText('Event')).toBeNull();
    expect(getButton('Timeline')).toBeOnTheScreen();
  });

  test('closes a dialog and stays on the screen', async () => {
    const { user } = await renderActiveCall();
    await user.press(getButton('End call'));

    pressBack();

    expect(screen.queryByText('End this call?')).toBeNull();
    expect(getButton('Timeline')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    const { user } = await renderActiveCall();
    await user.press(getButton('Free text'));
    await user.paste(screen.getByLabelText('Event'), 'Diverted');

    pressBack();
    await user.press(getButton('Keep editing'));

    expect(screen.getByLabelText('Event')).toHaveDisplayValue('Diverted');
  });
});

test('an open sheet hides the screen under it from screen readers', async () => {
  const { user } = await renderActiveCall();

  await user.press(getButton('Free text'));

  expect(screen.queryByRole('button', { name: 'End call' })).toBeNull();
});

test('a logged event is announced', async () => {
  const { user } = await renderActiveCall({ buttons: ['Intubation'] });

  await user.press(getButton('Intubation'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Intubation, Logged 14:02:00',
  );
});

test('an input error is announced', async () => {
  const { user } = await renderActiveCall();
  await user.press(getButton('Free text'));

  await user.press(getButton('Save'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The event cannot be blank.',
  );
});
