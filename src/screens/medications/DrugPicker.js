import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ErrorText, IconButton, Notice, SearchInput } from '../../components';
import { SPACING } from '../../constants';
import { findDrugByName, searchDrugs, sortDrugs } from '../../domain/medications/drugs';
import { useConfigStore } from '../../hooks/useStores';
import { formatError, MESSAGES } from '../../i18n';
import { COMMON_DRUGS } from '../../i18n/commonDrugs';
import DrugTileSection from './components/DrugTileSection';
import NewDrugForm from './components/NewDrugForm';

/**
 * Selects a drug, or adds one to the list and selects it. callDrugs are listed first. Common drugs
 * are offered in search results and when the list holds no other drug. suggestedDrugName names the
 * one common drug to offer instead.
 */
export default function DrugPicker({
  selectedDrugId,
  callDrugs = [],
  suggestedDrugName,
  onSelect,
}) {
  const messages = MESSAGES.medications.picker;
  const drugs = useConfigStore((state) => state.drugs);
  const addDrug = useConfigStore((state) => state.addDrug);
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState(null);
  const query = text.trim();

  if (isAdding)
    return (
      <NewDrugForm initialName={query} onAdded={onSelect} onCancel={() => setIsAdding(false)} />
    );

  const isUnlisted = ({ name }) => !findDrugByName(drugs, name) && !findDrugByName(callDrugs, name);
  const suggestedDrug = COMMON_DRUGS.find(
    (drug) => drug.name === suggestedDrugName && isUnlisted(drug),
  );
  const otherDrugs = drugs.filter((drug) => !callDrugs.some(({ id }) => id === drug.id));
  const callMatches = searchDrugs(callDrugs, query);
  const listMatches = sortDrugs(searchDrugs(otherDrugs, query));
  const offersCommonDrugs = !suggestedDrug && (query !== '' || otherDrugs.length === 0);
  const commonMatches = offersCommonDrugs
    ? sortDrugs(searchDrugs(COMMON_DRUGS, query).filter(isUnlisted))
    : [];
  const hasMatches = callMatches.length + listMatches.length + commonMatches.length > 0;

  function addCommonDrug(fields) {
    const result = addDrug(fields);
    if (result.error) setError(formatError(result.error));
    else onSelect(result.value);
  }

  return (
    <View style={styles.pane}>
      {suggestedDrug && (
        <>
          <Notice text={messages.formatSuggestion(suggestedDrug.name)} />
          <Button
            icon="add"
            label={messages.formatAdd(suggestedDrug.name)}
            onPress={() => addCommonDrug(suggestedDrug)}
          />
        </>
      )}
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchInput label={messages.search} value={text} onChangeText={setText} />
        </View>
        <IconButton
          icon="add"
          label={MESSAGES.medications.list.add}
          onPress={() => setIsAdding(true)}
        />
      </View>
      <ErrorText text={error} />
      <DrugTileSection
        label={messages.thisCall}
        drugs={callMatches}
        selectedDrugId={selectedDrugId}
        isTinted
        onSelect={onSelect}
      />
      <DrugTileSection
        label={messages.yourList}
        drugs={listMatches}
        selectedDrugId={selectedDrugId}
        onSelect={onSelect}
      />
      <DrugTileSection
        label={messages.common}
        drugs={commonMatches}
        icon="add"
        onSelect={addCommonDrug}
      />
      {query !== '' && !hasMatches && (
        <View style={styles.noMatch}>
          <AppText color="onSurfaceVariant" isCentered>
            {messages.formatNoMatch(query)}
          </AppText>
          <Button
            variant="tinted"
            icon="add"
            label={messages.formatAdd(query)}
            onPress={() => setIsAdding(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.medium, minHeight: 240 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  search: { flex: 1 },
  noMatch: { flexGrow: 1, justifyContent: 'center', gap: SPACING.medium },
});
