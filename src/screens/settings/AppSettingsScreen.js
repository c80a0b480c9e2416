import {
  CardList,
  DisclaimerStatements,
  ListRow,
  ScreenContainer,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import { SCREEN_NAMES } from '../../constants';
import { getActiveLayout } from '../../domain/config';
import { useConfigStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import CprSettingsSection from '../cpr/CprSettingsSection';
import WatchSettingsRow from '../watch/WatchSettingsRow';
import DeleteAllDataButton from './components/DeleteAllDataButton';
import DisplaySettings from './components/DisplaySettings';

export default function AppSettingsScreen({ navigation }) {
  const { layouts, medications, settings } = MESSAGES;
  const layoutName = useConfigStore((state) => getActiveLayout(state).name);
  const drugCount = useConfigStore((state) => state.drugs.length);

  return (
    <ScreenContainer isScrollable header={<ScreenHeader title={settings.title} />}>
      <CardList>
        <ListRow
          icon="grid-outline"
          tone="blue"
          title={layouts.title}
          subtitle={settings.describeActiveLayout(layoutName)}
          onPress={() => navigation.navigate(SCREEN_NAMES.layoutList)}
        />
        <ListRow
          icon="medkit-outline"
          tone="purple"
          title={settings.medicationList}
          subtitle={medications.formatDrugCount(drugCount)}
          onPress={() => navigation.navigate(SCREEN_NAMES.medicationList)}
        />
        <WatchSettingsRow />
      </CardList>
      <CprSettingsSection />
      <DisplaySettings />
      <SectionLabel label={settings.privacy} />
      <DisclaimerStatements />
      <DeleteAllDataButton />
    </ScreenContainer>
  );
}
