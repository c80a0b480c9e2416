import { StyleSheet } from 'react-native';

import { CardList, SectionLabel, SegmentedControl, SwitchField } from '../../../components';
import { SPACING } from '../../../constants';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

const COLOR_SCHEME_OPTIONS = Object.entries(MESSAGES.settings.colorSchemes).map(
  ([value, label]) => ({ value, label }),
);

export default function DisplaySettings() {
  const use24h = useConfigStore((state) => state.settings.use24h);
  const colorScheme = useConfigStore((state) => state.settings.colorScheme);
  const updateSettings = useConfigStore((state) => state.updateSettings);

  return (
    <>
      <SectionLabel label={MESSAGES.settings.display} />
      <CardList>
        <SwitchField
          label={MESSAGES.settings.use24h}
          value={use24h}
          onChange={(value) => updateSettings({ use24h: value })}
        />
        <SegmentedControl
          label={MESSAGES.settings.colorScheme}
          options={COLOR_SCHEME_OPTIONS}
          value={colorScheme}
          onChange={(value) => updateSettings({ colorScheme: value })}
          style={styles.colorSchemes}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  colorSchemes: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.medium },
});
