import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import useBackHandler from '../hooks/useBackHandler';
import useOverlays from '../hooks/useOverlays';
import { MESSAGES } from '../i18n';
import ErrorText from './ErrorText';
import HeaderRow from './HeaderRow';
import IconButton from './IconButton';
import IconTile from './IconTile';
import SheetSurface from './SheetSurface';

/**
 * The root of a component opened with openSheet. The children scroll, `gap` apart; `error` and
 * `footer` stay in view.
 * - `headerContent` replaces the visible title; `onDelete` adds a delete button named `deleteLabel`.
 * - `onBack` marks a nested pane: it adds Back and takes Android's back action.
 * - `isDirty` protects input: dragging does not close the sheet; Close and Android's back ask first.
 * - The backdrop only dismisses the keyboard, unless `closesOnBackdrop`.
 */
export default function Sheet({
  title,
  subtitle,
  icon,
  tone,
  headerContent,
  onBack,
  onDelete,
  deleteLabel = MESSAGES.common.delete,
  isDirty = false,
  closesOnBackdrop = false,
  gap = SPACING.medium,
  error,
  footer,
  children,
}) {
  const { closeSheet, showDialog } = useOverlays();

  function confirmDiscard() {
    showDialog({
      title: MESSAGES.common.discardTitle,
      message: MESSAGES.common.discardMessage,
      confirmLabel: MESSAGES.common.discard,
      cancelLabel: MESSAGES.common.keepEditing,
      isDestructive: true,
      onConfirm: closeSheet,
    });
  }

  const requestClose = isDirty ? confirmDiscard : closeSheet;
  const goBack = onBack ?? requestClose;
  useBackHandler(goBack);

  const leading = onBack ? (
    <IconButton icon="chevron-back" label={MESSAGES.common.back} onPress={() => onBack()} />
  ) : (
    icon && <IconTile icon={icon} tone={tone} size={44} />
  );
  const actions = (
    <>
      {onDelete && <IconButton icon="trash-outline" label={deleteLabel} onPress={onDelete} />}
      <IconButton icon="close" label={MESSAGES.common.close} onPress={requestClose} />
    </>
  );

  return (
    <SheetSurface
      label={title}
      canDragToClose={!isDirty}
      onBackdropPress={closesOnBackdrop ? closeSheet : Keyboard.dismiss}
      onAccessibilityEscape={() => goBack()}
    >
      <View style={styles.section}>
        <HeaderRow leading={leading} title={title} subtitle={subtitle} actions={actions}>
          {headerContent}
        </HeaderRow>
      </View>
      <ScrollView
        // Each pane starts at the top.
        key={title}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={[styles.section, { gap }]}
      >
        {children}
      </ScrollView>
      {Boolean(footer || error) && (
        <View style={[styles.section, gap > SPACING.small && styles.spacedFooter]}>
          <ErrorText text={error} />
          {footer}
        </View>
      )}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small, paddingHorizontal: SPACING.page },
  spacedFooter: { paddingTop: SPACING.small },
  body: { flexGrow: 0, flexShrink: 1 },
});
