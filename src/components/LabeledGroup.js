import { View } from 'react-native';
import SectionLabel from './SectionLabel';

/** A SectionLabel above `children`, all `gap` apart. The default gap is that of a form field. */
export default function LabeledGroup({ label, trailing, gap = 6, children }) {
  return (
    <View style={{ gap }}>
      <SectionLabel label={label} trailing={trailing} />
      {children}
    </View>
  );
}
