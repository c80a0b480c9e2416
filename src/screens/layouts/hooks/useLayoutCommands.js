import { useNavigation } from '@react-navigation/native';

import { MenuSheet, TextPromptSheet } from '../../../components';
import { SCREEN_NAMES } from '../../../constants';
import { findLayoutDeletionError, findLayoutLimitError } from '../../../domain/layouts/layouts';
import { LIMITS } from '../../../domain/limits';
import useOverlays from '../../../hooks/useOverlays';
import { useStores } from '../../../hooks/useStores';
import { formatError, MESSAGES } from '../../../i18n';

/**
 * Returns `{ promptNewLayout, openLayoutMenu, activateLayout }`; the last two take a Layout.
 * `onDeleted` runs after a layout has been deleted from its menu.
 */
export default function useLayoutCommands({ onDeleted } = {}) {
  const { common, layouts } = MESSAGES;
  const navigation = useNavigation();
  const { config } = useStores();
  const { openSheet, showDialog, showMessage } = useOverlays();

  function promptForName(promptProps) {
    const maxLength = LIMITS.layoutNameLength;
    openSheet(TextPromptSheet, { label: layouts.name, maxLength, ...promptProps });
  }

  /** Asks for a name, passes it to createLayout, and opens the resulting layout. */
  function promptCreation(promptProps, createLayout) {
    const limitError = findLayoutLimitError(config.getState());
    if (limitError) {
      showMessage(formatError(limitError), 'error');
      return;
    }
    promptForName({
      ...promptProps,
      submitLabel: layouts.create,
      onSubmit(name) {
        const result = createLayout(name);
        if (!result.error) {
          navigation.navigate(SCREEN_NAMES.layoutEditor, { layoutId: result.value.id });
        }
        return result;
      },
    });
  }

  function promptNewLayout() {
    const promptProps = { title: layouts.newLayout, placeholder: layouts.namePlaceholder };
    promptCreation(promptProps, config.getState().addLayout);
  }

  function promptDuplicate(layout) {
    const initialText = layouts.formatCopyName(layout.name);
    promptCreation({ title: layouts.duplicateLayout, initialText }, (name) =>
      config.getState().duplicateLayout(layout.id, name),
    );
  }

  function promptRename(layout) {
    promptForName({
      title: layouts.renameLayout,
      initialText: layout.name,
      onSubmit: (name) => config.getState().renameLayout(layout.id, name),
    });
  }

  function activateLayout(layout) {
    config.getState().activateLayout(layout.id);
    showMessage(layouts.formatActivated(layout.name), 'success');
  }

  function confirmDeletion(layout) {
    showDialog({
      icon: 'trash-outline',
      title: layouts.formatDeleteTitle(layout.name),
      message: layouts.deleteLayoutMessage,
      confirmLabel: common.delete,
      isDestructive: true,
      onConfirm() {
        config.getState().deleteLayout(layout.id);
        onDeleted?.();
      },
    });
  }

  function openLayoutMenu(layout) {
    const deletionError = findLayoutDeletionError(layout);
    const items = [
      { label: layouts.rename, icon: 'pencil-outline', onPress: () => promptRename(layout) },
      { label: layouts.duplicate, icon: 'copy-outline', onPress: () => promptDuplicate(layout) },
      {
        label: layouts.deleteLayout,
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () =>
          deletionError
            ? showMessage(formatError(deletionError), 'error')
            : confirmDeletion(layout),
      },
    ];
    openSheet(MenuSheet, { title: layout.name, subtitle: layouts.describeLayout(layout), items });
  }

  return { promptNewLayout, openLayoutMenu, activateLayout };
}
