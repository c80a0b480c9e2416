import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressButtons,
  pressControl,
  runAccessibilityAction,
} from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { seedDose, seedDrugDeletion } from '../../../../dev/testing/seeds';
import { DRUGS, pressKeys, renderCall } from './renderCall';

const SHORTCUT = { label: 'Pain', drugName: 'Fentanyl' };
const PRESET_SHORTCUT = { ...SHORTCUT, dosePreset: { amount: 50, unit: 'mcg', route: 'IV' } };

function getShortcut() {
  return getButton(/^Pain/);
}

describe('on the grid', () => {
  const renderGrid = (button, seeds) => renderCall({ tab: 'Events', buttons: [button], seeds });

  test('a shortcut shows its preset', async () => {
    await renderGrid(PRESET_SHORTCUT);

    expect(getShortcut()).toHaveTextContent(/50\smcg\sIV/);
  });

  test('a shortcut without a preset logs through the sheet and shows the time', async () => {
    await renderGrid(SHORTCUT);

    await pressControl(/^Pain/);
    await pressKeys('25');
    await pressButtons('Log Fentanyl 25 mcg');

    expect(getShortcut()).toHaveTextContent(/14:03/);
  });

  test('a long press opens the sheet with the preset, not with the last dose', async () => {
    const app = await renderGrid(PRESET_SHORTCUT, [seedDose('Fentanyl', 100, 'mcg')]);

    await app.user.longPress(getShortcut(), { duration: 1000 });

    expect(getButton('Log Fentanyl 50 mcg IV')).toBeVisible();
  });

  test('the shortcut of a deleted drug logs a plain event', async () => {
    const app = await renderGrid(PRESET_SHORTCUT, [seedDrugDeletion('Fentanyl')]);

    await pressControl(/^Pain/);

    expect(await app.readStoredEvents()).toMatchObject([{ type: 'button', label: 'Pain' }]);
  });
});

describe('in the dose preset editor', () => {
  async function openPresetEditor(button) {
    const app = await renderApp({ drugs: DRUGS, buttons: [button] });
    await pressButtons('Settings', /^Layouts/, /^My layout/);
    runAccessibilityAction(/^Pain/, 'activate');
    await pressControl(/^One-tap dose/);
    return app;
  }

  test('a typed dose becomes the preset', async () => {
    await openPresetEditor(SHORTCUT);

    await pressKeys('12.5');
    await pressControl('IO', 'radio');
    await pressButtons('Use 12.5 mcg IO');
    await pressButtons('Save');

    expect(getShortcut()).toHaveTextContent(/12\.5\smcg\sIO/);
  });

  test('a blank amount is rejected', async () => {
    await openPresetEditor(SHORTCUT);

    await pressControl('Use this dose');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the amount.');
  });

  test('Remove clears the preset', async () => {
    await openPresetEditor(PRESET_SHORTCUT);

    await pressButtons('Remove');
    await pressButtons('Save');

    expect(getShortcut()).not.toHaveTextContent(/mcg/);
  });
});
