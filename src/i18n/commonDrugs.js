/** Generic names by group. A row is name, default unit and optional default rate unit. */
const ROWS_BY_GROUP = {
  'Analgesia, sedation and paralysis': [
    ['Dexmedetomidine', 'mcg', 'mcg/kg/hr'],
    ['Etomidate', 'mg'],
    ['Fentanyl', 'mcg', 'mcg/hr'],
    ['Ketamine', 'mg', 'mg/kg/hr'],
    ['Midazolam', 'mg', 'mg/hr'],
    ['Morphine', 'mg'],
    ['Propofol', 'mg', 'mcg/kg/min'],
    ['Rocuronium', 'mg'],
    ['Succinylcholine', 'mg'],
    ['Vecuronium', 'mg'],
  ],
  'Pressors and inotropes': [
    ['Dobutamine', 'mcg', 'mcg/kg/min'],
    ['Dopamine', 'mcg', 'mcg/kg/min'],
    ['Epinephrine', 'mg', 'mcg/min'],
    ['Norepinephrine', 'mcg', 'mcg/min'],
    ['Phenylephrine', 'mcg', 'mcg/min'],
    ['Vasopressin', 'units', 'units/min'],
  ],
  Cardiac: [
    ['Adenosine', 'mg'],
    ['Amiodarone', 'mg', 'mg/min'],
    ['Aspirin', 'mg'],
    ['Atropine', 'mg'],
    ['Diltiazem', 'mg', 'mg/hr'],
    ['Esmolol', 'mg', 'mcg/kg/min'],
    ['Heparin', 'units', 'units/hr'],
    ['Labetalol', 'mg'],
    ['Lidocaine', 'mg', 'mg/min'],
    ['Nicardipine', 'mg', 'mg/hr'],
    ['Nitroglycerin', 'mg', 'mcg/min'],
  ],
  'Fluids and electrolytes': [
    ['Calcium chloride', 'g'],
    ['Calcium gluconate', 'g'],
    ['Dextrose', 'g'],
    ['Hypertonic saline', 'mL', 'mL/hr'],
    ['Lactated Ringer’s', 'mL', 'mL/hr'],
    ['Magnesium sulfate', 'g', 'g/hr'],
    ['Normal saline', 'mL', 'mL/hr'],
    ['Sodium bicarbonate', 'mEq'],
  ],
  'Blood products': [
    ['Packed red cells', 'mL', 'mL/hr'],
    ['Plasma', 'mL', 'mL/hr'],
    ['Whole blood', 'mL', 'mL/hr'],
  ],
  Other: [
    ['Albuterol', 'mg'],
    ['Cefazolin', 'g'],
    ['Insulin regular', 'units', 'units/hr'],
    ['Levetiracetam', 'mg'],
    ['Naloxone', 'mg'],
    ['Ondansetron', 'mg'],
    ['Tranexamic acid', 'g'],
  ],
};

export const COMMON_DRUG_GROUPS = Object.entries(ROWS_BY_GROUP).map(([title, rows]) => ({
  title,
  drugs: rows.map(([name, defaultUnit, defaultRateUnit = null]) => ({
    name,
    defaultUnit,
    defaultRateUnit,
  })),
}));

export const COMMON_DRUGS = COMMON_DRUG_GROUPS.flatMap((group) => group.drugs);
