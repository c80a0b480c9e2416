import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { getButton, pasteText, pressControl, queryButton } from '../../../dev/testing/controls';
import { renderActiveCall } from '../../../dev/testing/renderApp';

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
    await renderActiveCall();
    await pressControl('Free text');

    pressBack();

    expect(screen.queryByLabelText('Event')).toBeNull();
    expect(getButton('Timeline')).toBeOnTheScreen();
  });

  test('closes a dialog and stays on the screen', async () => {
    await renderActiveCall();
    await pressControl('End call');

    pressBack();

    expect(screen.queryByText('End this call?')).toBeNull();
    expect(getButton('Timeline')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await renderActiveCall();
    await pressControl('Free text');
    await pasteText('Event', 'Diverted');

    pressBack();
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Event')).toHaveDisplayValue('Diverted');
  });
});

test('an open sheet hides the screen under it from screen readers', async () => {
  await renderActiveCall();

  await pressControl('Free text');

  expect(queryButton('End call')).toBeNull();
});

test('a logged event is announced', async () => {
  await renderActiveCall({ buttons: ['Intubation'] });

  await pressControl('Intubation');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Intubation, Logged 14:02:00',
  );
});

test('an input error is announced', async () => {
  await renderActiveCall();
  await pressControl('Free text');

  await pressControl('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The event cannot be blank.',
  );
});

test('a touch closes a sheet whose opening animation never started', async () => {
  jest.spyOn(BottomSheet.prototype, 'componentDidMount').mockImplementationOnce(() => {});
  await renderActiveCall();
  await pressControl('Free text');

  fireEvent(screen.getByTestId('sheet-backdrop', { hidden: true }), 'responderRelease');

  expect(getButton('End call')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await renderActiveCall();
  await pressControl('Free text');

  fireEvent(screen.getByLabelText('Event'), 'accessibilityEscape');

  expect(getButton('End call')).toBeOnTheScreen();
});
