import { createStore } from 'zustand/vanilla';

/**
 * Holds what is drawn above the screens: at most one sheet, one dialog and one message. A new sheet
 * or dialog removes the message, which would cover its controls.
 */
export function createOverlayStore() {
  let sheetCount = 0;

  return createStore((set) => ({
    sheet: null,
    dialog: null,
    message: null,

    openSheet(Component, props = {}) {
      sheetCount += 1;
      set({ sheet: { key: sheetCount, Component, props, isClosing: false }, message: null });
    },

    /** Starts the closing animation. SheetHost calls removeSheet when it has finished. */
    closeSheet() {
      set(({ sheet }) => ({ sheet: sheet && { ...sheet, isClosing: true } }));
    },

    removeSheet: () => set({ sheet: null }),

    /** `dialog` holds the props of ConfirmationDialog. */
    showDialog: (dialog) => set({ dialog, message: null }),
    closeDialog: () => set({ dialog: null }),

    /** `severity` is 'success', 'info' or 'error'. */
    showMessage: (text, severity = 'info') => set({ message: { text, severity } }),
    clearMessage: () => set({ message: null }),
  }));
}
