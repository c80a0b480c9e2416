// Invented calls. A step is [minutes from the start, entry], and an entry has one of `button`
// (a label), `text`, `drug` (a name) or `action` (CPR), plus that type's fields.

const createDose = (drug, amount, unit, route) => ({ drug, kind: 'dose', amount, unit, route });
const createRate = (drug, kind, rate, rateUnit) => ({ drug, kind, rate, rateUnit });

export const SCENE_TRAUMA = {
  label: 'Scene trauma',
  steps: [
    [3.9, { button: 'Patient contact' }],
    [4.6, { text: 'Tourniquet, right thigh', isPriorToCare: true }],
    [8.4, { button: 'IO access', note: 'Left humerus' }],
    [10.95, createDose('Ketamine', 150, 'mg', 'IO')],
    [11.8, createDose('Rocuronium', 100, 'mg', 'IO')],
    [13.15, { button: 'Intubation', note: '7.5 tube, 23 cm at the teeth' }],
    [17.3, createDose('Tranexamic acid', 2, 'g', 'IV')],
    [19.6, { button: 'Blood started' }],
    [22.1, createRate('Norepinephrine', 'infusionStart', 4, 'mcg/min')],
    [24.5, { button: 'Lift off' }],
    [27.05, createRate('Norepinephrine', 'titrate', 8, 'mcg/min')],
    [31.2, createDose('Fentanyl', 50, 'mcg', 'IV')],
    [36.7, { button: 'Vent change', note: 'Rate 18, PEEP 8' }],
    [45.4, createDose('Fentanyl', 50, 'mcg', 'IV')],
    [55.3, { button: 'Landed' }],
    [64.1, { button: 'Transfer of care' }],
  ],
};

export const SEPSIS_TRANSFER = {
  label: 'Sepsis transfer',
  steps: [
    [5.2, { button: 'Patient contact' }],
    [7.4, { ...createRate('Norepinephrine', 'infusionStart', 10, 'mcg/min'), isPriorToCare: true }],
    [8.1, { ...createRate('Propofol', 'infusionStart', 20, 'mcg/kg/min'), isPriorToCare: true }],
    [16.7, { button: 'Vent change', note: 'Moved to the transport ventilator' }],
    [28.3, createDose('Fentanyl', 50, 'mcg', 'IV')],
    [36.9, { button: 'Lift off' }],
    [44.6, createRate('Norepinephrine', 'titrate', 14, 'mcg/min')],
    [58.2, createRate('Norepinephrine', 'titrate', 18, 'mcg/min')],
    [71.5, { button: 'Suction' }],
    [83.8, createRate('Propofol', 'titrate', 25, 'mcg/kg/min')],
    [96.4, createDose('Fentanyl', 50, 'mcg', 'IV')],
    [124.1, createRate('Norepinephrine', 'titrate', 14, 'mcg/min')],
    [161.7, { button: 'Landed' }],
    [178.3, { button: 'Transfer of care' }],
  ],
};

export const CARDIAC_ARREST = {
  label: 'Arrest in flight',
  steps: [
    [4.3, { button: 'Patient contact' }],
    [15.6, { button: 'Lift off' }],
    [24, { action: 'start' }],
    [24.5, { action: 'rhythm', rhythm: 'VF' }],
    [24.7, { action: 'shock', joules: 200 }],
    [26.05, { action: 'pulseCheck' }],
    [26.1, { action: 'shock', joules: 200 }],
    [26.15, { action: 'resume' }],
    [26.6, createDose('Epinephrine', 1, 'mg', 'IV')],
    [28.4, createDose('Amiodarone', 300, 'mg', 'IV')],
    [30.2, { action: 'pulseCheck' }],
    [30.3, { action: 'rosc' }],
    [34.8, createRate('Epinephrine', 'infusionStart', 5, 'mcg/min')],
    [41.2, { button: 'Landed' }],
    [46.9, { button: 'Transfer of care' }],
  ],
};

const STEMI_TRANSFER = {
  label: 'STEMI transfer',
  steps: [
    [3.4, { button: 'Patient contact' }],
    [5.1, { ...createDose('Heparin', 4000, 'units', 'IV'), isPriorToCare: true }],
    [6.3, createRate('Heparin', 'infusionStart', 1000, 'units/hr')],
    [14.7, { button: 'Lift off' }],
    [21.2, createDose('Fentanyl', 50, 'mcg', 'IV')],
    [29.8, { text: 'Repeat 12-lead, no change' }],
    [44.5, { button: 'Landed' }],
    [52.4, { button: 'Transfer of care' }],
  ],
};

const UNLABELED_CALL = {
  label: '',
  steps: [
    [2.8, { button: 'Patient contact' }],
    [9.3, createDose('Ondansetron', 4, 'mg', 'IV')],
    [12.6, { button: 'Lift off' }],
    [29.4, { button: 'Landed' }],
    [35.2, { button: 'Transfer of care' }],
  ],
};

export const SAMPLE_CALLS = [
  SCENE_TRAUMA,
  CARDIAC_ARREST,
  SEPSIS_TRANSFER,
  STEMI_TRANSFER,
  UNLABELED_CALL,
];
