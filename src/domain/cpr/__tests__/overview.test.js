import {
  createCprEvent,
  createDose,
  createRecord,
  EPINEPHRINE,
} from '../../medications/__tests__/fixtures';
import { getCprOverview } from '../overview';

test('a dose with isPriorToCare does not restart the time since epinephrine', () => {
  const ownDose = createDose(2, EPINEPHRINE, 1);
  const priorDose = createDose(4, EPINEPHRINE, 3, { isPriorToCare: true });
  const record = createRecord([createCprEvent(1, 'start'), ownDose, priorDose]);

  expect(getCprOverview(record, null).lastEpinephrineAt).toBe(ownDose.occurredAt);
});
