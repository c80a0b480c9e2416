import { screen } from '@testing-library/react-native';

import { getButton, pressButtons } from '../../../../dev/testing/controls';
import { createDoseEntry } from '../../../domain/review/__tests__/fixtures';
import { renderReview } from './renderReview';

const ENTRIES = [createDoseEntry(60, 'Ketamine', 150)];

test.each([
  ['Print', 'printedReports'],
  ['Share PDF', 'sharedReports'],
])('%s sends the report of the call to the printer service', async (action, reportList) => {
  const { services } = await renderReview(ENTRIES);

  await pressButtons('Print or share', action);

  expect(services.printer[reportList]).toEqual([
    {
      fileName: 'Callstamp-2026-01-08-0900-scene-trauma.pdf',
      html: expect.stringContaining('Dose · 150 mg'),
    },
  ]);
});

test.each([
  ['Print', /^Could not print the summary/],
  ['Share PDF', /^Could not share the summary/],
])('a failure of %s shows a message', async (action, expectedMessage) => {
  const { services } = await renderReview(ENTRIES);
  services.printer.setFailing(true);

  await pressButtons('Print or share', action);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failure leaves the stored call unchanged', async () => {
  const { services, readStoredRecords } = await renderReview(ENTRIES);
  const expectedRecords = await readStoredRecords();
  services.printer.setFailing(true);

  await pressButtons('Print or share', 'Print');

  expect(await readStoredRecords()).toEqual(expectedRecords);
});

test('printing can be retried after a failure', async () => {
  const { services } = await renderReview(ENTRIES);
  services.printer.setFailing(true);
  await pressButtons('Print or share', 'Print');
  services.printer.setFailing(false);

  await pressButtons('Print or share', 'Print');

  expect(services.printer.printedReports).toHaveLength(1);
});

test('a second export is unavailable while the share sheet is open', async () => {
  const { services } = await renderReview(ENTRIES);
  services.printer.shareReport = () => new Promise(() => {});

  await pressButtons('Print or share', 'Share PDF');

  expect(getButton('Print or share')).toBeDisabled();
});
