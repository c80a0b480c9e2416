import { screen } from '@testing-library/react-native';

import { getButton, pressButtons } from '../../../../dev/testing/controls';
import { renderAppWithWatch } from './renderAppWithWatch';

describe.each([
  ['Up to date', 'Watch is up to date', () => {}],
  ['Out of reach', 'Watch out of reach', (link) => link.setReachable(false)],
  ['None paired', 'No watch paired', (link) => link.setPaired(false)],
])('%s', (badge, title, change) => {
  test('Settings shows the status and the button count', async () => {
    const { changeLink } = await renderAppWithWatch();
    await pressButtons('Settings');

    await changeLink(change);

    expect(getButton(`Watch, 1 button, ${badge}`)).toBeOnTheScreen();
  });

  test('the status screen explains it', async () => {
    const { changeLink } = await renderAppWithWatch();
    await changeLink(change);

    await pressButtons('Settings', /^Watch,/);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

test('a reachable watch is not up to date until it acknowledges the config', async () => {
  const { changeLink, restartApp } = await renderAppWithWatch();
  await changeLink((link) => link.setFaults({ isDropping: true }));
  await restartApp();

  await pressButtons('Settings');

  expect(getButton('Watch, 1 button, Updating')).toBeOnTheScreen();
});

test('the status screen lists only the buttons marked for the watch', async () => {
  const buttons = ['Intubation', { label: 'Lift off', showOnWatch: false }];
  await renderAppWithWatch({ buttons });

  await pressButtons('Settings', /^Watch,/);

  expect(screen.getByText('Intubation')).toBeOnTheScreen();
  expect(screen.queryByText('Lift off')).not.toBeOnTheScreen();
});

test('a medication shortcut without a preset states where its amount is entered', async () => {
  await renderAppWithWatch({
    drugs: [{ name: 'Ketamine' }],
    buttons: [{ label: 'Ketamine', drugName: 'Ketamine' }],
  });

  await pressButtons('Settings', /^Watch,/);

  expect(screen.getByText(/Enter the amount on the phone/)).toBeOnTheScreen();
});

test('without watch buttons the status screen states how to add one', async () => {
  await renderAppWithWatch({ buttons: [] });

  await pressButtons('Settings', /^Watch, No buttons/);

  expect(screen.getByText(/turn on “Show on watch”/)).toBeOnTheScreen();
});

test('Choose watch buttons opens the active layout', async () => {
  await renderAppWithWatch();

  await pressButtons('Settings', /^Watch,/, 'Choose watch buttons');

  expect(screen.getByRole('heading', { name: 'My layout' })).toBeOnTheScreen();
});
