/** Black on white with no fills, for monochrome printers. paginateRows depends on the table sizes. */
export const REPORT_STYLES = `
@page { margin: 36pt; }
* { box-sizing: border-box; margin: 0; }
body {
  font: 12px/16px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: #000;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
small { font-size: 10px; line-height: 13px; color: #333; }

.split { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
h1 { font-size: 24px; line-height: 30px; margin: 6px 0 10px; }
h2 { font-size: 14px; line-height: 20px; white-space: nowrap; }
dl { padding: 8px 0; margin-bottom: 6px; border-top: 2px solid; border-bottom: 1px solid; }
dt, th { font-size: 10px; font-weight: 600; text-transform: uppercase; color: #333; }
dd { font-size: 13px; font-weight: 700; }
header > small, footer small { display: block; }
section { padding-top: 16px; }

.summary h2 { border-bottom: 1px solid; }
.summary-row { padding: 4px 0; border-bottom: 1px solid #bbb; }
.summary-row > div { display: grid; grid-template-columns: 28% 20% 1fr; column-gap: 8px; }
.summary-row, .summary-start, .timeline { break-inside: avoid; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3px 8px 3px 0; text-align: left; vertical-align: top; }
tr { break-inside: avoid; border-bottom: 1px solid #bbb; }
thead tr, .date-divider { border-bottom: 1px solid; }
th:nth-child(1) { width: 88px; }
th:nth-child(2) { width: 72px; }
th:nth-child(3) { width: 166px; }
th:nth-child(5) { width: 76px; }
th:nth-child(5), td:nth-child(5) { padding-right: 0; text-align: center; white-space: nowrap; }
.checkbox { width: 12px; height: 12px; margin: 2px auto; border: 1px solid; }
footer { padding-top: 6px; }
`;
