import { screen } from '@testing-library/react-native';

import { TONE_COLORS } from '../../../domain/colors';
import { createButtonDraft } from '../../../domain/events';
import { getButton, getTileLabels, renderLayoutEditor, runTileAction } from './renderLayouts';

const getRadio = (name) => screen.getByRole('radio', { name });

async function renderNewButton(options) {
  const app = await renderLayoutEditor(options);
  await app.user.press(getButton('Add button'));
  return app;
}

async function renderButtonEditor(label, options = { buttons: [label] }) {
  const app = await renderLayoutEditor(options);
  runTileAction(label, 'activate');
  return app;
}

test('Add button appends a tile', async () => {
  const { user } = await renderNewButton({ buttons: ['Intubation'] });

  await user.type(screen.getByLabelText('Label'), 'IO access');
  await user.press(getButton('Save'));

  expect(getTileLabels()).toEqual(['Intubation', 'IO access']);
});

test('Save stores the label, category, color and watch switch', async () => {
  const { user, readStoredConfig } = await renderButtonEditor('Intubation');
  await user.paste(screen.getByLabelText('Label'), 'Lift off');
  await user.press(getRadio('Amber'));
  await user.press(getRadio('Event'));
  await user.press(screen.getByRole('switch', { name: 'Show on watch' }));

  await user.press(getButton('Save'));

  expect((await readStoredConfig()).buttons).toMatchObject([
    { label: 'Lift off', category: 'event', color: TONE_COLORS.amber, showOnWatch: false },
  ]);
});

test.each([
  ['  ', 'The label cannot be blank.'],
  ['Rapid sequence intubation', 'The label is 1 character too long. The limit is 24.'],
])('the label %p is rejected and stays in the input', async (label, expectedMessage) => {
  const { user } = await renderNewButton();

  await user.paste(screen.getByLabelText('Label'), label);
  await user.press(getButton('Save'));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Label')).toHaveProp('value', label);
});

test('the CPR category states that it does not control the timer', async () => {
  const { user } = await renderNewButton();

  await user.press(getRadio('CPR'));

  expect(screen.getByText(/never starts, pauses or stops the CPR timer/)).toBeOnTheScreen();
});

describe('Remove button', () => {
  async function removeUsedButton() {
    const app = await renderButtonEditor('Intubation', {
      buttons: ['Intubation', 'IO access'],
      arrange({ calls, config }) {
        calls.getState().startCall();
        calls.getState().logEvent(createButtonDraft(config.getState().buttons[0]), Date.now());
        calls.getState().endCall();
      },
    });
    await app.user.press(getButton('Remove button'));
    await app.user.press(getButton('Remove'));
    return app;
  }

  test('removes the tile after confirmation', async () => {
    await removeUsedButton();

    expect(getTileLabels()).toEqual(['IO access']);
  });

  test('keeps the events that the button logged', async () => {
    const { readStoredEvents } = await removeUsedButton();

    expect(await readStoredEvents()).toMatchObject([{ label: 'Intubation', deleted: false }]);
  });

  test('is refused for the last button', async () => {
    const { user } = await renderButtonEditor('Intubation');

    await user.press(getButton('Remove button'));

    expect(screen.getByRole('alert')).toHaveTextContent(/must keep at least one button/);
  });
});

describe('medication shortcut', () => {
  const drugs = [{ name: 'Fentanyl', defaultUnit: 'mcg' }, { name: 'Ketamine' }];
  const dosePreset = { amount: 50, unit: 'mcg', route: 'IV' };

  async function selectDrug(user, name) {
    await user.press(getButton(/^Medication,/));
    await user.press(getButton(name));
  }

  test('stores the selected drug and the one-tap dose', async () => {
    const { user, readStoredConfig } = await renderNewButton({ drugs });
    await user.press(getRadio('Medication shortcut'));
    await selectDrug(user, /^Fentanyl/);
    await user.press(getButton(/^One-tap dose/));
    await user.paste(screen.getByLabelText('Amount'), '50');
    await user.press(getRadio('IV'));
    await user.press(getButton('Use 50 mcg IV'));

    await user.press(getButton('Save'));

    const config = await readStoredConfig();
    const drugId = config.drugs[0].id;
    expect(config.buttons).toMatchObject([{ label: 'Fentanyl', drugId, dosePreset }]);
  });

  test('another drug does not inherit the label or the dose', async () => {
    const buttons = [{ label: 'Fentanyl', drugName: 'Fentanyl', dosePreset }];
    const { user, readStoredConfig } = await renderButtonEditor('Fentanyl', { drugs, buttons });

    await selectDrug(user, /^Ketamine/);
    await user.press(getButton('Save'));

    const config = await readStoredConfig();
    expect(config.buttons).toMatchObject([{ label: 'Ketamine', dosePreset: null }]);
  });

  test('returning from the drug picker keeps the typed label', async () => {
    const { user } = await renderNewButton({ drugs });
    await user.paste(screen.getByLabelText('Label'), 'Analgesia');
    await user.press(getRadio('Medication shortcut'));
    await user.press(getButton(/^Medication,/));

    await user.press(getButton('Back'));

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Analgesia');
  });
});
