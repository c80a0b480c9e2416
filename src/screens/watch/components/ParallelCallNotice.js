import { Button } from '../../../components';
import { MESSAGES } from '../../../i18n';
import useCallEntry from '../hooks/useCallEntry';
import useConfirmMerge from '../hooks/useConfirmMerge';
import useParallelCallChoices from '../hooks/useParallelCallChoices';
import NoticeCard from './NoticeCard';

/** Asks whether the calls that the phone and the watch each started are of the same patient. */
export default function ParallelCallNotice({ notice, navigation }) {
  const { samePatient, newPatient, continueWatchCall, endWatchCall } = MESSAGES.watch;
  const phoneEntry = useCallEntry(notice.phoneCallId);
  const watchEntry = useCallEntry(notice.callId);
  const confirmMerge = useConfirmMerge(navigation);
  const { confirmEndWatchCall, continueLaterCall } = useParallelCallChoices(notice, navigation);
  if (!watchEntry) return null;

  const isPhoneCallActive = phoneEntry?.status === 'active';
  const callRows = [
    { entry: phoneEntry, device: 'phone' },
    { entry: watchEntry, device: 'watch' },
  ];

  return (
    <NoticeCard notice={notice} callRows={callRows} navigation={navigation}>
      {phoneEntry && (
        <Choice
          label={samePatient}
          onPress={() =>
            confirmMerge({ source: watchEntry, target: phoneEntry, isSourceRunning: true })
          }
        />
      )}
      <Choice
        label={isPhoneCallActive ? newPatient : continueWatchCall}
        onPress={() => continueLaterCall(watchEntry, phoneEntry)}
      />
      {!isPhoneCallActive && <Choice label={endWatchCall} onPress={() => confirmEndWatchCall()} />}
    </NoticeCard>
  );
}

// The choices share one variant, because the app cannot determine the correct one.
function Choice(buttonProps) {
  return <Button variant="outlined" size="regular" {...buttonProps} />;
}
