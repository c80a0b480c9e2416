import { StyleSheet, View } from 'react-native';

import useStyleSheet from '../hooks/useStyleSheet';
import ListRow from './ListRow';

/** A ListRow that toggles `value`. The whole row is the target, for gloved hands. */
export default function SwitchField({ label, description, value, onChange, style }) {
  const styles = useStyleSheet(createStyles);
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      trailing={track}
      onPress={() => onChange(!value)}
      style={style}
    />
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: palette.outlineStrong },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
    thumb: { width: 25, height: 25, borderRadius: 13, backgroundColor: palette.onFill },
  });
