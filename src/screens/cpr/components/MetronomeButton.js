import { IconButton } from '../../../components';
import useOverlays from '../../../hooks/useOverlays';
import { useConfigStore } from '../../../hooks/useStores';
import useTapGuard from '../../../hooks/useTapGuard';
import { MESSAGES } from '../../../i18n';

export default function MetronomeButton({ style }) {
  const { metronomeOn, soundOn } = useConfigStore((state) => state.settings);
  const updateSettings = useConfigStore((state) => state.updateSettings);
  const { showMessage } = useOverlays();
  const { acceptTap } = useTapGuard();

  function toggleMetronome() {
    if (!acceptTap()) return;
    updateSettings({ metronomeOn: !metronomeOn });
    if (!metronomeOn && !soundOn) showMessage(MESSAGES.cpr.metronomeMuted);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={metronomeOn}
      label={MESSAGES.cpr.metronome}
      icon={soundOn ? 'musical-note-outline' : 'volume-mute-outline'}
      isFilled={metronomeOn}
      onPress={toggleMetronome}
      style={style}
    />
  );
}
