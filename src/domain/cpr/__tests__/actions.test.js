import { getPrimaryAction, isActionOffered } from '../actions';
import { CPR_ACTIONS } from '../drafts';

test.each([
  ['idle', 'start'],
  ['running', 'pause'],
  ['paused', 'resume'],
  ['rosc', 'resume'],
])('the primary action of state %s is %s', (state, expectedAction) => {
  expect(getPrimaryAction(state)).toBe(expectedAction);
});

test.each([
  ['idle', ['start', 'pulseCheck', 'shock', 'rhythm', 'rosc']],
  ['running', ['pause', 'pulseCheck', 'shock', 'rhythm', 'rosc', 'stop']],
  ['paused', ['resume', 'pulseCheck', 'shock', 'rhythm', 'rosc', 'stop']],
  ['rosc', ['resume', 'pulseCheck', 'shock', 'rhythm']],
])('state %s offers %j', (state, expectedActions) => {
  expect(CPR_ACTIONS.filter((action) => isActionOffered(state, action))).toEqual(expectedActions);
});
