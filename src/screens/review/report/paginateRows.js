// Sizes of the timeline table in reportStyles.js. The line lengths are for A4, the narrower paper,
// and the page height is for Letter, the shorter, less the heading and footer.
const PAGE_HEIGHT_PX = 760;
const LINE_HEIGHT_PX = 16;
const ROW_PADDING_PX = 7;
const LABEL_LINE_LENGTH = 22;
const DETAILS_LINE_LENGTH = 42;

/**
 * Splits `rows` into lists that each fit on a page. WebKit, which renders the PDF on iOS, neither
 * repeats a table header nor keeps a table row whole, so each page gets a table of its own.
 */
export function paginateRows(rows) {
  const pages = [];
  let remainingHeightPx = 0;
  for (const row of rows) {
    const heightPx = estimateHeightPx(row);
    if (heightPx > remainingHeightPx) {
      pages.push([]);
      remainingHeightPx = PAGE_HEIGHT_PX;
    }
    pages.at(-1).push(row);
    remainingHeightPx -= heightPx;
  }
  return pages;
}

function estimateHeightPx({ label, details, marks, dividerDate }) {
  const lineCount = Math.max(
    Math.ceil(label.length / LABEL_LINE_LENGTH),
    Math.ceil((details.length + marks.length) / DETAILS_LINE_LENGTH),
  );
  const dividerHeightPx = dividerDate ? LINE_HEIGHT_PX + ROW_PADDING_PX : 0;
  return lineCount * LINE_HEIGHT_PX + ROW_PADDING_PX + dividerHeightPx;
}
