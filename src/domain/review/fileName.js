import { getDefaultCallLabel } from '../calls';
import { foldText } from '../text';
import { formatWithPattern } from '../time';

/**
 * Returns, for example, "Callstamp-2027-01-08-0914-scene-trauma.pdf". Of call.label it keeps only
 * ASCII letters and digits, which every file system and mail client accepts.
 */
export function createReportFileName(call) {
  const startTime = formatWithPattern(call.startedAt, 'YYYY-MM-DD-HHmm', call);
  const label = call.label === getDefaultCallLabel(call) ? '' : call.label;
  const labelWords = foldText(label).match(/[a-z0-9]+/g) ?? [];
  return `${['Callstamp', startTime, ...labelWords].join('-')}.pdf`;
}
