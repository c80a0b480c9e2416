import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CallRow, Divider, SectionLabel } from '../../../components';
import {
  CARD_BOTTOM_STYLE,
  CARD_TOP_STYLE,
  getCardPartStyle,
} from '../../../components/cardPartStyles';
import { SPACING } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { groupEntries } from '../callSections';
import DeletableCallRow from './DeletableCallRow';

const INITIAL_ROW_COUNT = 12;
const MOUNTED_VIEWPORT_COUNT = 3;

/** A virtualized list of `entries`, with one card a month. A new `query` scrolls to the top. */
export default memo(function CallSectionList({ entries, query }) {
  const styles = useStyleSheet(createStyles);
  const sections = useMemo(() => groupEntries(entries), [entries]);
  const listRef = useRef(null);
  const lastSwipedRowRef = useRef(null);

  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  const closeOtherRow = useCallback((swipeableRef) => {
    const previousRef = lastSwipedRowRef.current;
    if (previousRef !== swipeableRef) previousRef?.current?.close();
    lastSwipedRowRef.current = swipeableRef;
  }, []);

  function renderHeader({ section }) {
    const { sectionTitles, formatMonth } = MESSAGES.history;
    const label = sectionTitles[section.key] ?? formatMonth(section.data[0]);
    return <SectionLabel label={label} style={styles.header} />;
  }

  function renderCell({ item, index, section }) {
    return (
      <CallCell
        entry={item}
        isFirst={index === 0}
        isLast={index === section.data.length - 1}
        onSwipeStart={closeOtherRow}
      />
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderSectionHeader={renderHeader}
      renderItem={renderCell}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      stickySectionHeadersEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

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
