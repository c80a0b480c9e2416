import { TONE_COLORS } from '../../src/domain/colors';

export const SAMPLE_DRUGS = [
  { name: 'Amiodarone', defaultUnit: 'mg', defaultRateUnit: 'mg/min' },
  { name: 'Epinephrine', defaultUnit: 'mg', defaultRateUnit: 'mcg/min' },
  { name: 'Fentanyl', defaultUnit: 'mcg', defaultRateUnit: 'mcg/hr' },
  { name: 'Heparin', defaultUnit: 'units', defaultRateUnit: 'units/hr' },
  { name: 'Ketamine', defaultUnit: 'mg' },
  { name: 'Norepinephrine', defaultUnit: 'mcg', defaultRateUnit: 'mcg/min' },
  { name: 'Ondansetron', defaultUnit: 'mg' },
  { name: 'Propofol', defaultUnit: 'mg', defaultRateUnit: 'mcg/kg/min' },
  { name: 'Rocuronium', defaultUnit: 'mg' },
  { name: 'Tranexamic acid', defaultUnit: 'g' },
];

export const SAMPLE_BUTTONS = [
  { label: 'Patient contact', category: 'event', showOnWatch: false },
  { label: 'Intubation' },
  { label: 'IO access' },
  { label: 'Vent change', category: 'intervention', showOnWatch: false },
  { label: 'Fentanyl', drugName: 'Fentanyl', dosePreset: { amount: 50, unit: 'mcg', route: 'IV' } },
  { label: 'Ketamine', drugName: 'Ketamine', showOnWatch: false },
  { label: 'Blood started', category: 'intervention', color: TONE_COLORS.red },
  { label: 'Lift off', category: 'event', color: TONE_COLORS.amber, showOnWatch: false },
  { label: 'Chest tube', showOnWatch: false },
  { label: 'Suction', category: 'intervention', showOnWatch: false },
  { label: 'Landed', category: 'event', color: TONE_COLORS.amber, showOnWatch: false },
  { label: 'Transfer of care', category: 'event', color: TONE_COLORS.green, showOnWatch: false },
];
