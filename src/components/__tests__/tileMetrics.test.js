import { getLabelFontSize, getTileMetrics, hyphenateLabel } from '../tileMetrics';

const CONTENT_WIDTH = 332;

test.each([
  { label: 'IO access', columns: 2, fontScale: 1, expectedSize: 18 },
  { label: 'IO access', columns: 2, fontScale: 1.5, expectedSize: 27 },
  { label: 'Thoracostomy', columns: 3, fontScale: 1.5, expectedSize: 12 },
  { label: 'Pericardiocentesis', columns: 4, fontScale: 1, expectedSize: 12 },
])(
  '$label in $columns columns at font scale $fontScale has size $expectedSize',
  ({ label, columns, fontScale, expectedSize }) => {
    const metrics = getTileMetrics(CONTENT_WIDTH, columns);

    expect(getLabelFontSize(label, metrics, fontScale)).toBe(expectedSize);
  },
);

test.each([
  { label: 'Needle decompression', columns: 4, expectedText: 'Needle decom-\npression' },
  { label: 'Cricothyroidotomy', columns: 4, expectedText: 'Cricothy-\nroidotomy' },
  { label: 'Cricothyroidotomy', columns: 2, expectedText: 'Cricothyroidotomy' },
  { label: '1234567890123456', columns: 4, expectedText: '1234567890123456' },
])('$label in $columns columns is set as $expectedText', ({ label, columns, expectedText }) => {
  expect(hyphenateLabel(label, getTileMetrics(CONTENT_WIDTH, columns))).toBe(expectedText);
});
