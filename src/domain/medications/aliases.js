/** Abbreviations and other names by generic name, all lower case. Used only for search. */
export const DRUG_ALIASES = new Map([
  ['cefazolin', ['ancef']],
  ['dexmedetomidine', ['precedex']],
  ['diltiazem', ['cardizem']],
  ['epinephrine', ['adrenaline']],
  ['levetiracetam', ['keppra']],
  ['midazolam', ['versed']],
  ['naloxone', ['narcan']],
  ['nicardipine', ['cardene']],
  ['norepinephrine', ['levophed', 'noradrenaline']],
  ['ondansetron', ['zofran']],
  ['packed red cells', ['prbcs']],
  ['propofol', ['diprivan']],
  ['tranexamic acid', ['txa']],
]);
