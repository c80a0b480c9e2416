import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/constants';

const LETTER_WIDTH = 816;
const A4_PRINTABLE_WIDTH = 698;
const FRAME_STYLE = { flex: 1, minWidth: A4_PRINTABLE_WIDTH, border: 0 };

/** Shows the HTML that the fake `printer` last received. Browser only: it renders an iframe. */
export default function PrintPreview({ printer }) {
  const report = useStore(printer.previewStore, (state) => state.report);
  if (!report) return null;

  return (
    <Modal transparent onRequestClose={printer.closePreview} aria-label="Print preview">
      <View style={styles.backdrop}>
        <View style={styles.toolbar}>
          <Text style={styles.fileName}>{report.fileName}</Text>
          <Button
            title="Close preview"
            color={DARK_PALETTE.accentFill}
            onPress={printer.closePreview}
          />
        </View>
        <View style={styles.page}>
          <iframe title="Report" srcDoc={report.html} style={FRAME_STYLE} />
        </View>
      </View>
    </Modal>
  );
}

const COLUMN_STYLE = { width: '100%', maxWidth: LETTER_WIDTH };

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    padding: 12,
    gap: 12,
    backgroundColor: DARK_PALETTE.surfaceVariant,
  },
  toolbar: { ...COLUMN_STYLE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  fileName: { flex: 1, color: DARK_PALETTE.onFill, fontWeight: '600' },
  page: {
    ...COLUMN_STYLE,
    flex: 1,
    padding: '4%',
    overflowX: 'auto',
    backgroundColor: LIGHT_PALETTE.surface,
  },
});
