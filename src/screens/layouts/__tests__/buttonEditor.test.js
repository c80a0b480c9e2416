import { screen } from '@testing-library/react-native';

import { pasteText, pressControl, runAccessibilityAction } from '../../../../dev/testing/controls';
import { TONE_COLORS } from '../../../domain/colors';
import { createButtonDraft } from '../../../domain/events';
import { getTileLabels, renderLayoutEditor } from './renderLayouts';

async function renderNewButton(options) {
  const app = await renderLayoutEditor(options);
  await pressControl('Add button');
  return app;
}

async function renderButtonEditor(label, options = { buttons: [label] }) {
  const app = await renderLayoutEditor(options);
  runAccessibilityAction(new RegExp(`^${label},`), 'activate');
  return app;
}

test('Add button appends a tile', async () => {
  const { user } = await renderNewButton({ buttons: ['Intubation'] });

  await user.type(screen.getByLabelText('Label'), 'IO access');
  await pressControl('Save');

  expect(getTileLabels()).toEqual(['Intubation', 'IO access']);
});

test('Save stores the label, category, color and watch switch', async () => {
  const { readStoredConfig } = await renderButtonEditor('Intubation');
  await pasteText('Label', 'Lift off');
  await pressControl('Amber', 'radio');
  await pressControl('Event', 'radio');
  await pressControl('Show on watch', 'switch');

  await pressControl('Save');

  expect((await readStoredConfig()).buttons).toMatchObject([
    { label: 'Lift off', category: 'event', color: TONE_COLORS.amber, showOnWatch: false },
  ]);
});

test.each([
  ['  ', 'The label cannot be blank.'],
  ['Rapid sequence intubation', 'The label is 1 character too long. The limit is 24.'],
])('the label %p is rejected and stays in the input', async (label, expectedMessage) => {
  await renderNewButton();

  await pasteText('Label', label);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Label')).toHaveProp('value', label);
});

test('the CPR category states that it does not control the timer', async () => {
  await renderNewButton();

  await pressControl('CPR', 'radio');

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
    await pressControl('Remove button');
    await pressControl('Remove');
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

  test('is rejected for the last button', async () => {
    await renderButtonEditor('Intubation');

    await pressControl('Remove button');

    expect(screen.getByRole('alert')).toHaveTextContent(/must keep at least one button/);
  });
});

describe('medication shortcut', () => {
  const drugs = [{ name: 'Fentanyl', defaultUnit: 'mcg' }, { name: 'Ketamine' }];
  const dosePreset = { amount: 50, unit: 'mcg', route: 'IV' };

  async function selectDrug(name) {
    await pressControl(/^Medication,/);
    await pressControl(name);
  }

  test('stores the selected drug and the one-tap dose', async () => {
    const { readStoredConfig } = await renderNewButton({ drugs });
    await pressControl('Medication shortcut', 'radio');
    await selectDrug(/^Fentanyl/);
    await pressControl(/^One-tap dose/);
    await pasteText('Amount', '50');
    await pressControl('IV', 'radio');
    await pressControl('Use 50 mcg IV');

    await pressControl('Save');

    const config = await readStoredConfig();
    const drugId = config.drugs[0].id;
    expect(config.buttons).toMatchObject([{ label: 'Fentanyl', drugId, dosePreset }]);
  });

  test('another drug does not inherit the label or the dose', async () => {
    const buttons = [{ label: 'Fentanyl', drugName: 'Fentanyl', dosePreset }];
    const { readStoredConfig } = await renderButtonEditor('Fentanyl', { drugs, buttons });

    await selectDrug(/^Ketamine/);
    await pressControl('Save');

    const config = await readStoredConfig();
    expect(config.buttons).toMatchObject([{ label: 'Ketamine', dosePreset: null }]);
  });

  test('returning from the drug picker keeps the typed label', async () => {
    await renderNewButton({ drugs });
    await pasteText('Label', 'Analgesia');
    await pressControl('Medication shortcut', 'radio');
    await pressControl(/^Medication,/);

    await pressControl('Back');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Analgesia');
  });
});
