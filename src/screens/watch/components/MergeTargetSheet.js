import { useMemo, useState } from 'react';

import { Button, CardList, EmptyState, SectionLabel, Sheet } from '../../../components';
import { listMergeTargets } from '../../../domain/merge/mergeTargets';
import useAllEntries from '../../../hooks/useAllEntries';
import { formatError, MESSAGES } from '../../../i18n';
import useConfirmMerge from '../hooks/useConfirmMerge';
import CallEntryRow from './CallEntryRow';

const TARGET_PAGE_SIZE = 4;

/** Lets the user choose the call that receives the events of `source`, an IndexEntry. */
export default function MergeTargetSheet({ source, navigation }) {
  const { merge, mergeInto } = MESSAGES.watch;
  const { entries, loadError } = useAllEntries();
  const targets = useMemo(() => listMergeTargets(entries, source), [entries, source]);
  const [visibleCount, setVisibleCount] = useState(TARGET_PAGE_SIZE);
  const confirmMerge = useConfirmMerge(navigation);

  return (
    <Sheet
      title={mergeInto}
      subtitle={merge.pickerSubtitle}
      icon="git-merge-outline"
      error={loadError && formatError(loadError)}
      closesOnBackdrop
    >
      <SectionLabel label={merge.sourceSection} />
      <CardList>
        <CallEntryRow entry={source} />
      </CardList>
      {targets.length === 0 ? (
        <EmptyState icon="documents-outline" tone="slate" message={merge.noTargets} />
      ) : (
        <>
          <SectionLabel label={merge.targetsSection} />
          <CardList>
            {targets.slice(0, visibleCount).map((target) => (
              <CallEntryRow
                key={target.id}
                entry={target}
                onPress={() => confirmMerge({ source, target })}
              />
            ))}
          </CardList>
        </>
      )}
      {targets.length > visibleCount && (
        <Button
          label={merge.showMore}
          variant="outlined"
          size="regular"
          onPress={() => setVisibleCount(visibleCount + TARGET_PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
