import { MenuSheet, TextPromptSheet } from '../../../components';
import { createIndexEntry, getDefaultCallLabel } from '../../../domain/calls';
import { LIMITS } from '../../../domain/limits';
import useConfirmDeleteCall from '../../../hooks/useConfirmDeleteCall';
import useOverlays from '../../../hooks/useOverlays';
import { useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import CallTimesSheet from '../components/CallTimesSheet';

const TEXT = MESSAGES.review;

/** Returns the function that opens the menu of actions on `call`. */
export default function useCallMenu(call) {
  const { calls } = useStores();
  const { openSheet, showDialog } = useOverlays();
  const confirmDeleteCall = useConfirmDeleteCall();

  function openRenameSheet() {
    openSheet(TextPromptSheet, {
      title: TEXT.rename.action,
      label: TEXT.rename.inputLabel,
      initialText: call.label,
      placeholder: getDefaultCallLabel(call),
      maxLength: LIMITS.callLabelLength,
      onSubmit: (text) => calls.getState().renameCall(call.id, text),
    });
  }

  function requestDeletion(record) {
    if (call.status === 'active') showDialog(TEXT.activeCallDeletion);
    else confirmDeleteCall(createIndexEntry(record));
  }

  return function openCallMenu() {
    const record = calls.getState().records[call.id];
    openSheet(MenuSheet, {
      title: call.label,
      items: [
        { label: TEXT.rename.action, icon: 'create-outline', onPress: openRenameSheet },
        {
          label: TEXT.callTimes.action,
          icon: 'time-outline',
          onPress: () => openSheet(CallTimesSheet, { record }),
        },
        {
          label: MESSAGES.history.deleteCall,
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => requestDeletion(record),
        },
      ],
    });
  };
}
