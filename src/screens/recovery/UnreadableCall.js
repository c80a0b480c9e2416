import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components';
import useOverlays from '../../hooks/useOverlays';
import { useCallStore } from '../../hooks/useStores';
import { formatError, MESSAGES } from '../../i18n';
import RecoveryMessage from './components/RecoveryMessage';

/** The body of Call Review for a call that cannot be read. */
export default function UnreadableCall({ callId, onRetry }) {
  const navigation = useNavigation();
  const { showDialog, showMessage } = useOverlays();
  const deleteCall = useCallStore((state) => state.deleteCall);
  const { unreadableCall: text, retry } = MESSAGES.recovery;

  function deleteCallAndGoBack() {
    const { error } = deleteCall(callId);
    if (error) showMessage(formatError(error), 'error');
    else navigation.goBack();
  }

  function confirmDeletion() {
    showDialog({
      ...text.deletion,
      icon: 'trash-outline',
      isDestructive: true,
      onConfirm: deleteCallAndGoBack,
    });
  }

  return (
    <RecoveryMessage icon="warning-outline" text={text}>
      <Button label={text.deleteLabel} variant="outlined" onPress={confirmDeletion} />
      <Button label={retry} icon="refresh" onPress={onRetry} />
    </RecoveryMessage>
  );
}
