import { StyleSheet } from 'react-native';

import { MESSAGES } from '../i18n';
import Button from './Button';
import Dialog from './Dialog';
import Notice from './Notice';

/** Shown with showDialog. Without `onConfirm` it only informs, and has one button. */
export default function ConfirmationDialog({
  title,
  message,
  notice,
  noticeIcon,
  isDestructive = false,
  icon = 'alert-circle-outline',
  tone = isDestructive ? 'red' : 'orange',
  confirmLabel,
  onConfirm,
  cancelLabel = onConfirm ? MESSAGES.common.cancel : MESSAGES.common.close,
  onClose,
}) {
  function confirmAction(tapTimeMs) {
    onClose();
    onConfirm(tapTimeMs);
  }

  const actions = (
    <>
      <Button label={cancelLabel} variant="outlined" onPress={onClose} style={styles.action} />
      {onConfirm && (
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={confirmAction}
          style={styles.action}
        />
      )}
    </>
  );

  return (
    <Dialog
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      actions={actions}
      onDismiss={onClose}
    >
      {notice ? <Notice text={notice} icon={noticeIcon} /> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
