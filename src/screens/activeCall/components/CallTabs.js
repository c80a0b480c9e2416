import { SegmentedControl } from '../../../components';
import { getRunningInfusions } from '../../../domain/medications/infusions';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { selectActiveEvents } from '../../../store/selectors';

export default function CallTabs({ tab, onChange }) {
  const infusionCount = useCallStore(
    (state) => getRunningInfusions(selectActiveEvents(state)).length,
  );
  const { tabs, tabsLabel } = MESSAGES.activeCall;
  const options = [
    { value: 'events', label: tabs.events, icon: 'grid-outline' },
    { value: 'meds', label: tabs.meds, icon: 'medkit-outline', count: infusionCount },
    { value: 'cpr', label: tabs.cpr, icon: 'heart-outline' },
  ];

  return (
    <SegmentedControl
      role="tab"
      label={tabsLabel}
      options={options}
      value={tab}
      onChange={onChange}
    />
  );
}
