import {
  Button,
  CardList,
  EmptyState,
  ListRow,
  ScreenContainer,
  ScreenHeader,
} from '../../components';
import { CATEGORY_ICONS } from '../../constants';
import { sortDrugs } from '../../domain/medications/drugs';
import useDeferredItems from '../../hooks/useDeferredItems';
import useOverlays from '../../hooks/useOverlays';
import { useConfigStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import CommonDrugsSheet from './components/CommonDrugsSheet';
import DrugEditorSheet from './components/DrugEditorSheet';
import { formatDrugUnits, getDrugIcon } from './drugDisplay';

export default function MedicationListScreen() {
  const messages = MESSAGES.medications.list;
  const drugs = useConfigStore((state) => state.drugs);
  const mountedDrugs = useDeferredItems(sortDrugs(drugs));
  const { openSheet } = useOverlays();

  const header = (
    <ScreenHeader
      title={messages.title}
      subtitle={MESSAGES.medications.formatDrugCount(drugs.length)}
    />
  );
  const footer = (
    <>
      <Button
        variant="outlined"
        icon="list"
        label={messages.pickCommon}
        onPress={() => openSheet(CommonDrugsSheet, { listedDrugs: drugs })}
      />
      <Button icon="add" label={messages.add} onPress={() => openSheet(DrugEditorSheet)} />
    </>
  );

  return (
    <ScreenContainer header={header} footer={footer} isScrollable>
      {drugs.length === 0 ? (
        <EmptyState
          icon={CATEGORY_ICONS.medication}
          tone="purple"
          title={messages.emptyTitle}
          message={messages.emptyMessage}
        />
      ) : (
        <CardList>
          {mountedDrugs.map((drug) => (
            <ListRow
              key={drug.id}
              icon={getDrugIcon(drug)}
              tone="purple"
              title={drug.name}
              subtitle={formatDrugUnits(drug)}
              onPress={() => openSheet(DrugEditorSheet, { drug })}
            />
          ))}
        </CardList>
      )}
    </ScreenContainer>
  );
}
