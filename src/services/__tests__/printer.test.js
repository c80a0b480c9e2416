import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { createPrinterService } from '../printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { html: '<p>Intubation</p>', fileName: 'Callstamp-2027-01-08-0914.pdf' };

// jest-expo backs expo-file-system with that library's own in-memory implementation.
const outputDirectory = new Directory(Paths.cache, 'Print');
const reportFile = new File(outputDirectory, REPORT.fileName);
const printer = createPrinterService();

async function writeHtmlToCache({ html }) {
  outputDirectory.create({ idempotent: true, intermediates: true });
  const file = new File(outputDirectory, 'generated.pdf');
  file.write(html);
  return { uri: file.uri };
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(async () => {
  Print.printToFileAsync.mockReset().mockImplementation(writeHtmlToCache);
  Print.printAsync.mockReset();
  Sharing.shareAsync.mockReset();
  await printer.clearCache();
});

test('the HTML is rendered with half-inch margins', async () => {
  await printer.shareReport(REPORT);

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: REPORT.html,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('shareReport opens the share sheet with a PDF named fileName', async () => {
  await printer.shareReport(REPORT);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(reportFile.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a second report with the same fileName replaces the first', async () => {
  await printer.shareReport(REPORT);

  await printer.shareReport({ ...REPORT, html: '<p>IO access</p>' });

  expect(await reportFile.text()).toBe('<p>IO access</p>');
});

test('printReport opens the print dialog with the PDF', async () => {
  await printer.printReport(REPORT);

  expect(Print.printAsync).toHaveBeenCalledWith({ uri: reportFile.uri });
});

test('cancelling the print dialog is not a failure', async () => {
  Print.printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printReport(REPORT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  Print.printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.printReport(REPORT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('a PDF that cannot be rendered rejects', async () => {
  Print.printToFileAsync.mockRejectedValue(createCodedError('ERR_PDF_NOT_RENDERED'));

  await expect(printer.shareReport(REPORT)).rejects.toThrow('ERR_PDF_NOT_RENDERED');
});

test('clearCache removes a shared PDF', async () => {
  await printer.shareReport(REPORT);

  await printer.clearCache();

  expect(reportFile.exists).toBe(false);
});

test('clearCache resolves when nothing was printed', async () => {
  await expect(printer.clearCache()).resolves.toBeUndefined();
});
