module.exports = [
  {
    name: 'cpr',
    dataset: 'arrestCall',
    async run({ advanceClock, captureState, tap }) {
      await captureState('running', '1:24');
      await tap('Events');
      await captureState('strip', 'Cycle 3');
      await tap('CPR');
      await advanceClock(72);
      await captureState('warning-cue', '10 s left in cycle');
      await advanceClock(3);
      await captureState('cycle-ending', '0:07');
      await advanceClock(7);
      await captureState('cycle-end-cue', 'Cycle 3 ended');
      await advanceClock(4);
      await tap('Pulse check');
      await advanceClock(4);
      await captureState('pulse-check', '+0:04');
      await advanceClock(7);
      await tap(/^Shock/);
      await captureState('shock', '+0:12');
      await tap('Other…');
      await captureState('joules-sheet', 'Shock energy');
      await tap('0', 'Save');
      await captureState('joules-rejected', 'between 1 and 999');
      await tap('Close');
      await captureState('discard', 'Keep editing');
      await tap('Discard', /^Rhythm/);
      await captureState('rhythm-sheet', 'Ventricular fibrillation');
      await tap('Close', 'ROSC');
      await advanceClock(83);
      await captureState('rosc', '1:23');
      await tap('Resume CPR');
      await advanceClock(3640);
      await captureState('inactivity', 'still running?');
      await tap('No');
      await captureState('end-time-sheet', 'When did CPR end?');
      await tap('Close', 'Stop CPR');
      await captureState('stop', 'Stop CPR?');
      await tap('Stop CPR');
      await captureState('stopped', 'since stop');
    },
  },
];
