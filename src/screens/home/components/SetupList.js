import { useNavigation } from '@react-navigation/native';

import { CardList, ListRow, SectionLabel } from '../../../components';
import { SCREEN_NAMES } from '../../../constants';
import { getActiveLayout } from '../../../domain/config';
import { useConfigStore, usePermissionStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

/** Lists the setup steps that are still open. Renders nothing when all are done. */
export default function SetupList() {
  const navigation = useNavigation();
  const layout = useConfigStore(getActiveLayout);
  const needsDrugs = useConfigStore((state) => state.drugs.length === 0);
  const permission = usePermissionStore((state) => state.notificationPermission);
  const requestPermission = usePermissionStore((state) => state.requestNotificationPermission);
  const needsButtons = layout.buttonIds.length === 0;
  const needsPermission = permission?.isGranted === false;
  if (!needsButtons && !needsDrugs && !needsPermission) return null;

  const { setupTitle, setupSteps } = MESSAGES.home;

  return (
    <>
      <SectionLabel label={setupTitle} />
      <CardList>
        {needsButtons && (
          <ListRow
            {...setupSteps.buttons}
            icon="grid-outline"
            tone="blue"
            onPress={() => navigation.navigate(SCREEN_NAMES.layoutEditor, { layoutId: layout.id })}
          />
        )}
        {needsDrugs && (
          <ListRow
            {...setupSteps.drugs}
            icon="medkit-outline"
            tone="purple"
            onPress={() => navigation.navigate(SCREEN_NAMES.medicationList)}
          />
        )}
        {needsPermission && (
          <ListRow
            {...setupSteps.alerts}
            icon="notifications-outline"
            tone="red"
            onPress={() => requestPermission()}
          />
        )}
      </CardList>
    </>
  );
}
