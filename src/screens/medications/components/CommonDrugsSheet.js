import { useMemo } from 'react';

import { MultiSelectSheet } from '../../../components';
import { findDrugByName } from '../../../domain/medications/drugs';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { COMMON_DRUG_GROUPS } from '../../../i18n/commonDrugs';
import { formatDrugUnits, getDrugIcon } from '../drugDisplay';

export default function CommonDrugsSheet({ listedDrugs }) {
  const messages = MESSAGES.medications.list;
  const addDrugs = useConfigStore((state) => state.addDrugs);
  const sections = useMemo(() => createSections(listedDrugs), [listedDrugs]);

  return (
    <MultiSelectSheet
      title={messages.commonTitle}
      subtitle={messages.commonSubtitle}
      sections={sections}
      formatSubmitLabel={messages.formatAddCount}
      onSubmit={(items) => addDrugs(items.map((item) => item.drug))}
    />
  );
}

function createSections(listedDrugs) {
  return COMMON_DRUG_GROUPS.map(({ title, drugs }) => ({
    title,
    items: drugs.map((drug) => ({
      drug,
      label: drug.name,
      description: formatDrugUnits(drug),
      icon: getDrugIcon(drug),
      tone: 'purple',
      isAdded: findDrugByName(listedDrugs, drug.name) !== null,
    })),
  }));
}
