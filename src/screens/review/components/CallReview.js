import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenContainer } from '../../../components';
import { SPACING } from '../../../constants';
import ReviewHeader from './ReviewHeader';
import ReviewTabs from './ReviewTabs';
import SummaryTab from './SummaryTab';
import TimelineTab from './TimelineTab';

/** The timeline stays mounted under the summary, so that it keeps its filter and scroll offset. */
export default function CallReview({ record }) {
  const [tabName, setTabName] = useState('timeline');
  const isSummaryShown = tabName === 'summary';

  return (
    <ScreenContainer header={<ReviewHeader call={record.call} />} gap={SPACING.small}>
      <ReviewTabs selectedName={tabName} onSelect={setTabName} />
      <View style={styles.content}>
        <View
          aria-hidden={isSummaryShown}
          inert={isSummaryShown}
          collapsable={false}
          style={[styles.timeline, isSummaryShown && styles.hidden]}
        >
          <TimelineTab record={record} />
        </View>
        {isSummaryShown && (
          <View style={StyleSheet.absoluteFill}>
            <SummaryTab record={record} />
          </View>
        )}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  timeline: { flex: 1, gap: SPACING.small },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
