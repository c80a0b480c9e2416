import { MESSAGES } from '../../src/i18n';
import { useTapStore } from '../hooks/useWatchStores';
import ButtonPair from './ButtonPair';
import ListSection from './ListSection';
import PillButton from './PillButton';

export default function RhythmButtons() {
  const logCpr = useTapStore((state) => state.logCpr);

  const renderButton = (rhythm) => (
    <PillButton
      label={MESSAGES.cpr.rhythms[rhythm]}
      tone="teal"
      isHalfWidth
      onPress={(tapTimeMs) => logCpr('rhythm', tapTimeMs, rhythm)}
    />
  );

  return (
    <ListSection title={MESSAGES.cpr.actions.rhythm}>
      <ButtonPair left={renderButton('VF')} right={renderButton('pVT')} />
      <ButtonPair left={renderButton('PEA')} right={renderButton('asystole')} />
      {renderButton('organized')}
    </ListSection>
  );
}
