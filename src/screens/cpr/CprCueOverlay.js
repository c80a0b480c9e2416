import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { AppText, FadeIn, Icon } from '../../components';
import { SPACING, TARGET_SIZE } from '../../constants';
import { getLatestCue } from '../../domain/cpr/cues';
import useAnnouncement from '../../hooks/useAnnouncement';
import useCprSession from '../../hooks/useCprSession';
import usePalette from '../../hooks/usePalette';
import { useClockStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';

const CUE_APPEARANCE = {
  warning: {
    durationMs: 2000,
    icon: 'hourglass-outline',
    color: 'onWarningFill',
    fill: 'warningFill',
  },
  cycleEnd: { durationMs: 4000, icon: 'alarm', color: 'onFill', fill: 'dangerFill' },
};

/**
 * The visible part of each cue, for a crew that cannot hear it: a banner and a border around the
 * whole screen, above sheets and dialogs. Touches pass through it.
 */
export default function CprCueOverlay() {
  const session = useCprSession();
  const cue = useClockStore(useShallow(({ nowMs }) => findVisibleCue(session, nowMs)));
  return cue && <CueFrame cue={cue} />;
}

function findVisibleCue(session, nowMs) {
  const cue = getLatestCue(session, nowMs);
  return cue && nowMs - cue.timeMs < CUE_APPEARANCE[cue.kind].durationMs ? cue : null;
}

function CueFrame({ cue }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { icon, color, fill } = CUE_APPEARANCE[cue.kind];
  const fillColor = palette[fill];
  const text = MESSAGES.cpr.formatCue(cue);
  useAnnouncement(text);

  return (
    <FadeIn style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={{ paddingTop: insets.top, backgroundColor: fillColor }}>
        <View accessible role="alert" style={styles.banner}>
          <Icon name={icon} size={28} color={color} />
          <AppText variant="display" color={color} isFixedSlot>
            {text}
          </AppText>
        </View>
      </View>
      <View style={[styles.border, { borderColor: fillColor }]} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  banner: {
    height: TARGET_SIZE.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  border: { flex: 1, borderWidth: SPACING.small, borderTopWidth: 0 },
});
