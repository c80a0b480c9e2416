import { pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../domain/time';

export const DRUGS = [
  { name: 'Fentanyl', defaultUnit: 'mcg', defaultRateUnit: 'mcg/hr' },
  { name: 'Ketamine', defaultUnit: 'mg' },
  { name: 'Norepinephrine', defaultUnit: 'mcg', defaultRateUnit: 'mcg/min' },
  { name: 'Propofol', defaultUnit: 'mg', defaultRateUnit: 'mcg/kg/min' },
];

/**
 * Renders an active call, started at 14:02, on `tab`. Each of `seeds` is a function of the stores;
 * they run one minute apart from 14:03, and the app launches one minute after the last.
 */
export async function renderCall({ seeds = [], tab = /^Meds/, ...options } = {}) {
  async function arrange(stores) {
    for (const applySeed of seeds) {
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      applySeed(stores);
    }
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }
  const app = await renderActiveCall({ drugs: DRUGS, arrange, ...options });
  await pressControl(tab, 'tab');
  return app;
}

export async function openDrug(drugName) {
  await pressControl('Log medication');
  await pressControl(new RegExp(`^${drugName},`));
}

/** Types `text` on the in-app keypad. */
export async function pressKeys(text) {
  for (const key of text) await pressControl(key === '.' ? 'Decimal point' : key);
}
