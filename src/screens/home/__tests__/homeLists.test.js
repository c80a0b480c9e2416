import { screen } from '@testing-library/react-native';

import { getButton, getTexts, pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createCallLabels, seedCalls } from '../../../../dev/testing/seedCalls';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';

function renderWithoutPermission({ canAskAgain }) {
  return renderApp({
    arrange: (_, { notifications }) =>
      notifications.setPermission({ isGranted: false, canAskAgain }),
  });
}

describe('recent calls', () => {
  const call = { label: 'Trauma', eventCount: 4, documentedCount: 1, durationMs: 66 * MINUTE_MS };

  test('lists the five latest calls, newest first', async () => {
    await renderApp({ arrange: seedCalls(createCallLabels(7)) });

    const labels = getTexts(/^Flight/);

    expect(labels).toEqual(['Flight 7', 'Flight 6', 'Flight 5', 'Flight 4', 'Flight 3']);
  });

  test('a row has the start, duration, event count and progress', async () => {
    await renderApp({ arrange: seedCalls([call]) });

    expect(getButton(/^Trauma/)).toHaveAccessibleName(
      'Trauma, Today 14:02 · 1 h 6 min · 4 events, 1 of 4 documented',
    );
  });

  test.each([
    [1, 'Jan 8, 14:02'],
    [365, 'Jan 8, 2027, 14:02'],
  ])('after %i days without a restart, the start reads %p', async (dayCount, expectedText) => {
    const { services, advanceTime } = await renderApp({ arrange: seedCalls([call]) });

    services.clock.shiftTime(dayCount * DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(getButton(/^Trauma/)).toHaveAccessibleName(expectedText, { exact: false });
  });

  test('a row opens Call Review', async () => {
    await renderApp({ arrange: seedCalls([call]) });

    await pressControl(/^Trauma/);

    expect(await screen.findAllByRole('checkbox', { name: /^Documented/ })).toHaveLength(4);
  });

  test('"to chart" counts only the five listed calls', async () => {
    const calls = createCallLabels(6).map((label) => ({ label, eventCount: 1 }));

    await renderApp({ arrange: seedCalls([...calls, { ...call, documentedCount: 4 }]) });

    expect(screen.getByText('4 to chart')).toBeOnTheScreen();
  });
});

describe('setup list', () => {
  test.each([
    [/^Add your buttons/, 'My layout'],
    [/^Add your medications/, 'Medication list'],
  ])('%p opens %p', async (name, expectedHeading) => {
    await renderApp();

    await pressControl(name);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('"Allow CPR alerts" is removed once permission is granted', async () => {
    await renderWithoutPermission({ canAskAgain: true });

    await pressControl(/^Allow CPR alerts/);

    expect(screen.queryByText('Allow CPR alerts')).toBeNull();
  });

  test('"Allow CPR alerts" opens system settings when the prompt is unavailable', async () => {
    const { services } = await renderWithoutPermission({ canAskAgain: false });

    await pressControl(/^Allow CPR alerts/);

    expect(services.notifications.openSettingsCount).toBe(1);
  });

  test('is omitted when every step is done', async () => {
    await renderApp({ buttons: ['Intubation'], drugs: [{ name: 'Ketamine' }] });

    expect(screen.queryByText('Before your shift')).toBeNull();
  });
});
