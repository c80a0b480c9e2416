import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, CallRow, Icon, Touchable } from '../../../components';
import useConfirmDeleteCall from '../../../hooks/useConfirmDeleteCall';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: MESSAGES.history.deleteCall }];

// Leaves the left edge to the navigator's swipe-back gesture.
const SWIPE_HIT_SLOP = { left: -40 };

// Neither the release of a swipe nor the tap that closes a swiped row opens the call.
const ignorePress = () => {};

/** A CallRow that reveals Delete when swiped. onSwipeStart receives the row's Swipeable ref. */
export default function DeletableCallRow({ entry, onSwipeStart }) {
  const styles = useStyleSheet(createStyles);
  const confirmDeleteCall = useConfirmDeleteCall();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function startSwipe() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef);
  }

  function requestDeletion() {
    swipeableRef.current.close();
    confirmDeleteCall(entry);
  }

  // Swipeable measures the container as the swipe starts. Its button mounts only when revealed.
  function renderDeleteAction() {
    return (
      <View style={styles.actionContainer}>
        {isSwiped && (
          <Touchable onPress={requestDeletion} style={styles.action}>
            <Icon name="trash-outline" size={22} color="onFill" />
            <AppText variant="captionStrong" color="onFill" isFixedSlot>
              {MESSAGES.common.delete}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      hitSlop={SWIPE_HIT_SLOP}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
    >
      <CallRow
        entry={entry}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => confirmDeleteCall(entry)}
        {...(isSwiped && { onPress: ignorePress })}
      />
    </Swipeable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { backgroundColor: palette.surface },
    actionContainer: { width: 88, backgroundColor: palette.dangerFill },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  });
