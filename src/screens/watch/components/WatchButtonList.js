import { AppText, Card, CardList, ListRow, SectionLabel } from '../../../components';
import { CATEGORY_ICONS } from '../../../constants';
import { getToneName } from '../../../domain/colors';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { getWatchButtons } from '../../../sync/phone/snapshotPayloads';

/** The buttons that the phone sends to the watch, in their order there. */
export default function WatchButtonList() {
  const buttons = useConfigStore(getWatchButtons);

  return (
    <>
      <SectionLabel label={MESSAGES.watch.buttonsSection} />
      {buttons.length === 0 ? (
        <Card>
          <AppText color="onSurfaceVariant">{MESSAGES.watch.noButtons}</AppText>
        </Card>
      ) : (
        <CardList>
          {buttons.map(({ id, title, category, color, dose }) => (
            <ListRow
              key={id}
              icon={CATEGORY_ICONS[category]}
              tone={getToneName(color)}
              title={title}
              subtitle={dose?.amount === null ? MESSAGES.watch.amountNeeded : null}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
