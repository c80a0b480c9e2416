import { useNavigation } from '@react-navigation/native';

import { MenuSheet, TextPromptSheet } from '../../../components';
import { getDefaultCallLabel } from '../../../domain/calls';
import { getProgress } from '../../../domain/events';
import { LIMITS } from '../../../domain/limits';
import useOverlays from '../../../hooks/useOverlays';
import { useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import CallTimesSheet from '../components/CallTimesSheet';

const TEXT = MESSAGES.review;

/** Returns the function that opens the menu of actions on `call`. */
export default function useCallMenu(call) {
  const navigation = useNavigation();
  const { calls } = useStores();
  const { openSheet, showDialog } = useOverlays();
  const isActive = call.status === 'active';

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

  function openTimesSheet() {
    openSheet(CallTimesSheet, { record: calls.getState().records[call.id] });
  }

  function confirmDelete() {
    const { eventCount } = getProgress(calls.getState().records[call.id].events);
    showDialog({
      icon: 'trash-outline',
      title: TEXT.deleteCall.title,
      message: TEXT.deleteCall.message(call.label, eventCount),
      confirmLabel: MESSAGES.common.delete,
      isDestructive: true,
      onConfirm() {
        navigation.goBack();
        calls.getState().deleteCall(call.id);
      },
    });
  }

  return function openCallMenu() {
    openSheet(MenuSheet, {
      title: call.label,
      items: [
        { label: TEXT.rename.action, icon: 'pencil-outline', onPress: openRenameSheet },
        { label: TEXT.callTimes.action, icon: 'time-outline', onPress: openTimesSheet },
        {
          label: TEXT.deleteCall.action,
          description: isActive ? TEXT.deleteCall.unavailable : null,
          icon: 'trash-outline',
          isDestructive: true,
          disabled: isActive,
          onPress: confirmDelete,
        },
      ],
    });
  };
}
