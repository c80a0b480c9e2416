import { createStore } from 'zustand/vanilla';

/** Records each report, and holds the latest in `previewStore` until closePreview is called. */
export function createFakePrinter() {
  const previewStore = createStore(() => ({ report: null }));
  const printedReports = [];
  const sharedReports = [];
  let isFailing = false;

  async function recordReport(reports, report) {
    if (isFailing) throw new Error(`Simulated failure to render fileName ${report.fileName}`);
    reports.push(report);
    previewStore.setState({ report });
  }

  return {
    printReport: (report) => recordReport(printedReports, report),
    shareReport: (report) => recordReport(sharedReports, report),
    clearCache: async () => {},

    printedReports,
    sharedReports,
    previewStore,
    closePreview: () => previewStore.setState({ report: null }),
    setFailing(value) {
      isFailing = value;
    },
  };
}
