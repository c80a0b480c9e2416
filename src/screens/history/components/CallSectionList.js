import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CallRow, Divider, SectionLabel } from '../../../components';
import {
  CARD_BOTTOM_STYLE,
  CARD_TOP_STYLE,
  getCardPartStyle,
} from '../../../components/cardPartStyles';
import { SPACING } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { createListItems } from '../callSections';
import DeletableCallRow from './DeletableCallRow';

const INITIAL_ROW_COUNT = 12;
const MOUNTED_VIEWPORT_COUNT = 3;

/** A virtualized list of `entries`, with one card a month. A new `query` scrolls to the top. */
export default memo(function CallSectionList({ entries, query }) {
  const styles = useStyleSheet(createStyles);
  const items = useMemo(() => createListItems(entries), [entries]);
  const headerIndices = items.flatMap(({ section }, index) => (section ? [index] : []));
  const listRef = useRef(null);
  const lastSwipedRowRef = useRef(null);

  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  // A swiped row may show another call after a change.
  useEffect(() => {
    lastSwipedRowRef.current?.current?.close();
  }, [entries]);

  const closeOtherRow = useCallback((swipeableRef) => {
    const previousRef = lastSwipedRowRef.current;
    if (previousRef !== swipeableRef) previousRef?.current?.close();
    lastSwipedRowRef.current = swipeableRef;
  }, []);

  function renderItem({ item: { section, entry, isFirst, isLast } }) {
    if (section) return <SectionLabel label={formatSectionTitle(section)} style={styles.header} />;
    return (
      <CallCell entry={entry} isFirst={isFirst} isLast={isLast} onSwipeStart={closeOtherRow} />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      stickyHeaderIndices={headerIndices}
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

function formatSectionTitle({ key, data }) {
  return MESSAGES.history.sectionTitles[key] ?? MESSAGES.history.formatMonth(data[0]);
}

const CallCell = memo(function CallCell({ entry, isFirst, isLast, onSwipeStart }) {
  const styles = useStyleSheet(createStyles);

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      {entry.status === 'active' ? (
        <CallRow entry={entry} />
      ) : (
        <DeletableCallRow entry={entry} onSwipeStart={onSwipeStart} />
      )}
    </View>
  );
});

const createStyles = (palette) =>
  StyleSheet.create({
    // The list spans the page padding, which keeps the scroll indicator off the cards.
    list: { marginHorizontal: -SPACING.page },
    content: { paddingHorizontal: SPACING.page },
    header: { paddingBottom: SPACING.small, backgroundColor: palette.pageBackground },
    cell: {
      overflow: 'hidden',
      ...getCardPartStyle(palette),
    },
    firstCell: CARD_TOP_STYLE,
    lastCell: {
      marginBottom: SPACING.page,
      ...CARD_BOTTOM_STYLE,
    },
  });
