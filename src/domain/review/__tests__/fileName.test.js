import * as fc from 'fast-check';

import { LIMITS } from '../../limits';
import { createReportFileName } from '../fileName';
import { createRecord } from './fixtures';

function getFileName(label) {
  return createReportFileName(createRecord([], { label }).call);
}

test.each([
  ['Scene trauma', 'Callstamp-2026-01-08-0900-scene-trauma.pdf'],
  ['Call 09:00', 'Callstamp-2026-01-08-0900.pdf'],
  ['Évacuation #2', 'Callstamp-2026-01-08-0900-evacuation-2.pdf'],
  ['../a:b', 'Callstamp-2026-01-08-0900-a-b.pdf'],
  ['<img src=x>', 'Callstamp-2026-01-08-0900-img-src-x.pdf'],
  ['BP <90 & falling', 'Callstamp-2026-01-08-0900-bp-90-falling.pdf'],
  ['🚁', 'Callstamp-2026-01-08-0900.pdf'],
])('the label %s gives %s', (label, expectedFileName) => {
  expect(getFileName(label)).toBe(expectedFileName);
});

test('any label gives a file name of letters, digits and hyphens', () => {
  const labels = fc.string({ unit: 'binary', maxLength: LIMITS.callLabelLength, size: 'max' });

  const property = fc.property(labels, (label) => {
    expect(getFileName(label)).toMatch(/^[A-Za-z0-9-]{1,100}\.pdf$/);
  });

  fc.assert(property, { seed: 1 });
});
