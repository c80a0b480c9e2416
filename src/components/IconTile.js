import { StyleSheet, View } from 'react-native';

import usePalette from '../hooks/usePalette';
import Icon from './Icon';

/** An icon on a rounded square tinted with `tone`. */
export default function IconTile({ icon, tone = 'orange', size = 40 }) {
  const backgroundColor = usePalette().tones[tone].tint;

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
