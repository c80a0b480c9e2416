import { useState } from 'react';

import { ScreenContainer } from '../../../components';
import { SPACING } from '../../../constants';
import ReviewHeader from './ReviewHeader';
import ReviewTabs from './ReviewTabs';
import SummaryTab from './SummaryTab';
import TimelineTab from './TimelineTab';

export default function CallReview({ record }) {
  const [tabName, setTabName] = useState('timeline');
  const [filterName, setFilterName] = useState('all');

  return (
    <ScreenContainer header={<ReviewHeader call={record.call} />} gap={SPACING.small}>
      <ReviewTabs selectedName={tabName} onSelect={setTabName} />
      {tabName === 'timeline' ? (
        <TimelineTab record={record} filterName={filterName} onFilterChange={setFilterName} />
      ) : (
        <SummaryTab record={record} />
      )}
    </ScreenContainer>
  );
}
