import { MESSAGES } from '../../src/i18n';
import useCprTimer from '../hooks/useCprTimer';
import useScreenMetrics from '../hooks/useScreenMetrics';
import UndoSlot from './UndoSlot';
import WatchText from './WatchText';

export default function CprHeader() {
  const { compactTimerText, cprTimerText } = useScreenMetrics();
  const { status, heading, label, time, tone } = useCprTimer();

  const renderTimer = (style) => (
    <WatchText
      variant="title"
      color={tone}
      role="timer"
      aria-label={`${label} ${time}`}
      allowFontScaling={false}
      style={style}
    >
      {time}
    </WatchText>
  );

  return (
    <UndoSlot compactTimer={renderTimer(compactTimerText)}>
      <WatchText variant="overline" color="onSurfaceMuted" allowFontScaling={false}>
        {status.state === 'paused' ? MESSAGES.cpr.timer.paused : heading}
      </WatchText>
      {renderTimer(cprTimerText)}
    </UndoSlot>
  );
}
