import { useState } from 'react';

import { findDrugByName } from '../../../domain/medications/drugs';
import { useStores } from '../../../hooks/useStores';
import { formatError } from '../../../i18n';
import { COMMON_DRUGS } from '../../../i18n/commonDrugs';

const FALLBACK_UNITS = { defaultUnit: 'mg', defaultRateUnit: null };

/**
 * Holds the fields of `drug`, or of a new drug named initialName. Until the user chooses them, a
 * new drug's units follow the common drug of the same name.
 */
export default function useDrugForm({ drug = null, initialName = '' }) {
  const { config } = useStores();
  const [changes, setChanges] = useState({});
  const [error, setError] = useState(null);
  /** 'unit' or 'rateUnit' while that field's full list replaces the form, otherwise null. */
  const [openChoiceField, setOpenChoiceField] = useState(null);

  const name = changes.name ?? drug?.name ?? initialName;
  const { defaultUnit, defaultRateUnit } =
    drug ?? findDrugByName(COMMON_DRUGS, name) ?? FALLBACK_UNITS;
  const fields = { name, defaultUnit, defaultRateUnit, ...changes };

  function changeFields(nextChanges) {
    setChanges({ ...changes, ...nextChanges });
    setError(null);
    setOpenChoiceField(null);
  }

  /** Returns the store's Result, whose value is the Drug when it is new. */
  function saveDrug() {
    const { addDrug, updateDrug } = config.getState();
    const result = drug ? updateDrug(drug.id, fields) : addDrug(fields);
    setError(result.error ? formatError(result.error) : null);
    return result;
  }

  const isDirty = Object.keys(changes).length > 0;
  return { fields, error, isDirty, openChoiceField, setOpenChoiceField, changeFields, saveDrug };
}
