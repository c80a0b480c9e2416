import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

/** The cache subdirectory to which expo-print writes on both platforms. */
const OUTPUT_DIRECTORY = 'Print';

/** In points. Only iOS reads them; Android reads the `@page` rule of the HTML. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects printAsync with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/**
 * printReport and shareReport take `{ html, fileName }`. They resolve when the user completes or
 * cancels the system dialog, and reject on any failure.
 */
export function createPrinterService() {
  return {
    async printReport(report) {
      const uri = await writePdf(report);
      try {
        await Print.printAsync({ uri });
      } catch (error) {
        if (error.code !== CANCELLATION_CODE) throw error;
      }
    },

    // The file stays until clearCache: the receiving app may read it after the sheet has closed.
    async shareReport(report) {
      const uri = await writePdf(report);
      await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async clearCache() {
      const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
      if (directory.exists) directory.delete();
    },
  };
}

async function writePdf({ html, fileName }) {
  const { uri } = await Print.printToFileAsync({ html, margins: PAGE_MARGINS });
  const destination = new File(Paths.cache, OUTPUT_DIRECTORY, fileName);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}
