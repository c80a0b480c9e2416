import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { addControls, DRUGS, renderCall, seedDose, seedDrugDeletion } from './helpers';

const SHORTCUT = { label: 'Pain', drugName: 'Fentanyl' };
const PRESET_SHORTCUT = { ...SHORTCUT, dosePreset: { amount: 50, unit: 'mcg', route: 'IV' } };

function getShortcut() {
  return screen.getByRole('button', { name: /^Pain/ });
}

describe('on the grid', () => {
  const renderGrid = (button, seeds) => renderCall({ tab: 'Events', buttons: [button], seeds });

  test('a shortcut shows its preset', async () => {
    await renderGrid(PRESET_SHORTCUT);

    expect(getShortcut()).toHaveTextContent(/50\smcg\sIV/);
  });

  test('a shortcut without a preset logs through the sheet and shows the time', async () => {
    const app = await renderGrid(SHORTCUT);

    await app.user.press(getShortcut());
    await app.pressKeys('25');
    await app.pressAndWait('Log Fentanyl 25 mcg');

    expect(getShortcut()).toHaveTextContent(/14:03/);
  });

  test('a long press opens the sheet with the preset, not with the last dose', async () => {
    const app = await renderGrid(PRESET_SHORTCUT, [seedDose('Fentanyl', 100, 'mcg')]);

    await app.user.longPress(getShortcut(), { duration: 1000 });

    expect(screen.getByRole('button', { name: 'Log Fentanyl 50 mcg IV' })).toBeVisible();
  });

  test('the shortcut of a deleted drug logs a plain event', async () => {
    const app = await renderGrid(PRESET_SHORTCUT, [seedDrugDeletion('Fentanyl')]);

    await app.user.press(getShortcut());

    expect(await app.readStoredEvents()).toMatchObject([{ type: 'button', label: 'Pain' }]);
  });
});

describe('in the dose preset editor', () => {
  async function openPresetEditor(button) {
    const app = addControls(await renderApp({ drugs: DRUGS, buttons: [button] }));
    for (const name of ['Settings', /^Layouts/, /^My layout/]) {
      await app.pressControl(name);
      await app.advanceTime(1000);
    }
    fireEvent(getShortcut(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    await app.pressControl(/^One-tap dose/);
    return app;
  }

  test('a typed dose becomes the preset', async () => {
    const app = await openPresetEditor(SHORTCUT);

    await app.pressKeys('12.5');
    await app.pressControl('IO', 'radio');
    await app.pressAndWait('Use 12.5 mcg IO');
    await app.pressAndWait('Save');

    expect(getShortcut()).toHaveTextContent(/12\.5\smcg\sIO/);
  });

  test('a blank amount is rejected', async () => {
    const app = await openPresetEditor(SHORTCUT);

    await app.pressControl('Use this dose');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the amount.');
  });

  test('Remove clears the preset', async () => {
    const app = await openPresetEditor(PRESET_SHORTCUT);

    await app.pressAndWait('Remove');
    await app.pressAndWait('Save');

    expect(getShortcut()).not.toHaveTextContent(/mcg/);
  });
});
