import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { BORDER_WIDTH, TARGET_SIZE } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

export default memo(function ReviewTabs({ selectedName, onSelect }) {
  const styles = useStyleSheet(createStyles);

  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(MESSAGES.review.tabs).map(([name, label]) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <AppText
              variant="rowTitle"
              color={isSelected ? 'orange' : 'onSurfaceMuted'}
              isFixedSlot
            >
              {label}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
});

const createStyles = (palette) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', borderBottomWidth: BORDER_WIDTH, borderColor: palette.outline },
    tab: {
      flex: 1,
      minHeight: TARGET_SIZE.regular,
      alignItems: 'center',
      justifyContent: 'center',
    },
    indicator: {
      position: 'absolute',
      right: 0,
      bottom: -BORDER_WIDTH,
      left: 0,
      height: 3,
      backgroundColor: palette.tones.orange.foreground,
    },
  });
