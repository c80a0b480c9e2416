import { createDefaultConfig } from '../../config';
import { addButtons } from '../buttons';
import { addLayout } from '../layouts';

export const DOSE_PRESET = { amount: 50, unit: 'mcg', route: 'IV' };

const DRUGS = [
  { id: 'fentanyl', name: 'Fentanyl', defaultUnit: 'mcg', defaultRateUnit: null },
  { id: 'ketamine', name: 'Ketamine', defaultUnit: 'mg', defaultRateUnit: null },
];

/**
 * Returns a Config with two drugs, the active layout "main", and the blank layout "transfer".
 * "main" has a button for each of `labels`, whose id equals its label.
 */
export function createTestConfig(labels = []) {
  const defaultConfig = { ...createDefaultConfig('main'), drugs: DRUGS };
  const config = addLayout(defaultConfig, { id: 'transfer', name: 'Transfer' }).value;
  return addButtons(config, 'main', createButtonFields(labels)).value;
}

export function createButtonFields(labels) {
  return labels.map((label) => ({ id: label, label }));
}

export function createLabels(count) {
  return Array.from({ length: count }, (_, index) => `Item ${index + 1}`);
}
