import { getLabelFontSize, getTileMetrics } from '../tileMetrics';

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
