import { getToneName } from '../../src/domain/colors';
import { useTapStore } from '../hooks/useWatchStores';
import PillButton from './PillButton';

export default function EventButtons({ buttons }) {
  const logButton = useTapStore((state) => state.logButton);

  return buttons.map((button) => (
    <PillButton
      key={button.id}
      label={button.title}
      tone={getToneName(button.color)}
      onPress={(tapTimeMs) => logButton(button, tapTimeMs)}
    />
  ));
}
