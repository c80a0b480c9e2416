import { addDrugs, deleteDrug, updateDrug } from '../domain/medications/drugs';
import { accept } from '../domain/result';

/** Creates the config store's actions on the medication list. Each returns a Result. */
export function createDrugActions({ services, applyChange }) {
  function addDrugsWithIds(drugFields) {
    const drugs = drugFields.map((fields) => ({ ...fields, id: services.generateId() }));
    return applyChange((config) => addDrugs(config, drugs));
  }

  return {
    /** The Result's value is the added Drug. */
    addDrug(fields) {
      const result = addDrugsWithIds([fields]);
      return result.error ? result : accept(result.value.drugs.at(-1));
    },
    addDrugs: addDrugsWithIds,
    updateDrug: (drugId, changes) => applyChange((config) => updateDrug(config, drugId, changes)),
    deleteDrug: (drugId) => applyChange((config) => deleteDrug(config, drugId)),
  };
}
