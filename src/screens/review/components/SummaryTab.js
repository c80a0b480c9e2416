import { SectionList, StyleSheet, View } from 'react-native';

import { AppText, EmptyCard, Icon } from '../../../components';
import {
  CARD_BOTTOM_STYLE,
  CARD_TOP_STYLE,
  getCardPartStyle,
} from '../../../components/cardPartStyles';
import { CATEGORY_ICONS, RADIUS, SPACING } from '../../../constants';
import useFrame from '../../../hooks/useFrame';
import { useClockStore, useConfigStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { createSummarySections } from '../summary/createSummarySections';

const SECTION_ICONS = {
  infusions: 'water-outline',
  medications: CATEGORY_ICONS.medication,
  arrest: CATEGORY_ICONS.cpr,
  procedures: CATEGORY_ICONS.procedure,
  priorToCare: 'play-back-outline',
  otherEvents: CATEGORY_ICONS.event,
};

/** Fills a phone screen in the first render. Section headers and footers count as items. */
const INITIAL_ITEM_COUNT = 24;

export default function SummaryTab({ record }) {
  const styles = useStyleSheet(createStyles);
  const settings = useConfigStore((state) => state.settings);

  // Only a running CPR time depends on nowMs, so other calls do not follow the clock tick.
  const isCprRunning = record.call.status === 'active' && record.cprSession.state === 'running';
  const nowMs = useClockStore((state) => (isCprRunning ? state.nowMs : 0));
  const sections = createSummarySections(record, { nowMs, settings });

  if (sections.length === 0) {
    return <EmptyCard icon="reader-outline" {...MESSAGES.review.emptyStates.summary} />;
  }

  return (
    <SectionList
      sections={sections.map(({ name, title, rows }) => ({ name, title, data: rows }))}
      renderSectionHeader={({ section }) => (
        <CardHeader name={section.name} title={section.title} />
      )}
      renderItem={({ item }) => <SummaryRow {...item} />}
      renderSectionFooter={() => <View style={[styles.cardPart, styles.footer]} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNT}
      tabIndex={0}
    />
  );
}

function CardHeader({ name, title }) {
  const styles = useStyleSheet(createStyles);

  return (
    <View style={[styles.cardPart, styles.header]}>
      <Icon name={SECTION_ICONS[name]} color="orange" />
      <AppText variant="action" role="heading" style={styles.texts}>
        {title}
      </AppText>
    </View>
  );
}

function SummaryRow({ label, details, value }) {
  const styles = useStyleSheet(createStyles);
  const { isTextLarge } = useFrame();

  return (
    <View accessible style={[styles.cardPart, isTextLarge ? styles.stackedRow : styles.row]}>
      <View style={!isTextLarge && styles.texts}>
        <AppText style={styles.label}>{label}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="onSurfaceMuted">
            {detail}
          </AppText>
        ))}
      </View>
      <AppText variant="rowTitle" style={!isTextLarge && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    cardPart: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.page,
      ...getCardPartStyle(palette),
    },
    header: {
      paddingTop: SPACING.page,
      paddingBottom: SPACING.tiny,
      ...CARD_TOP_STYLE,
    },
    row: { paddingVertical: 5 },
    stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: 10 },
    footer: {
      height: RADIUS.card,
      marginBottom: SPACING.small,
      ...CARD_BOTTOM_STYLE,
    },
    texts: { flex: 1 },
    label: { fontWeight: '500' },
    value: { maxWidth: '50%', textAlign: 'right' },
  });
