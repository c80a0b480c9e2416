module.exports = [
  {
    name: 'watch-link',
    dataset: 'pastCalls',
    async run({ advanceClock, captureState, tap, tapWatch, toggleFault, withDevPanel }) {
      async function runWhileUnreachable(action) {
        await withDevPanel(async () => {
          await toggleFault('Phone unreachable');
          await action();
          await toggleFault('Phone unreachable');
        });
      }

      await tap('Settings', /^Watch/);
      await captureState('updating', 'Updating the watch');
      await tap('Back', 'Back');
      await runWhileUnreachable(async () => {
        await tap(/^Start call/);
        await advanceClock(70);
        await tapWatch('Start call', 'Intubation');
      });
      await captureState('notice-strip', 'separate call');
      await tap(/separate call$/);
      await captureState('parallel-call', 'Is it the same patient?');
      await tap(/^Same patient/);
      await captureState('merge', 'cannot be undone');
      await tap('Merge');
      await runWhileUnreachable(async () => {
        await tapWatch('IO access');
        await tap('End call', 'End call', 'Back');
        await advanceClock(70);
        await tapWatch('Intubation');
      });
      await captureState('home-notices', 'event recovered');
      await tap('Merge into…');
      await captureState('merge-targets', 'Move the events of');
      await tap('Close', 'Settings', /^Watch/);
      await captureState('up-to-date', 'Watch is up to date');
      await withDevPanel(() => toggleFault('Phone unreachable'));
      await captureState('out-of-reach', 'Watch out of reach');
    },
  },
  {
    name: 'wear',
    dataset: 'pastCalls',
    device: 'watch',
    async run({ advanceClock, captureState, tap, toggleFault }) {
      await captureState('start', 'Start call');
      await tap('Start call');
      await advanceClock(1471);
      await captureState('call', '24:31');
      await toggleFault('Phone unreachable');
      await tap('Intubation');
      await captureState('undo', 'Undo');
      await advanceClock(6);
      await captureState('waiting', '1 waiting to send');
      await captureState('recent-events', 'Last events');
      await toggleFault('Phone unreachable');
      await tap('CPR');
      await captureState('cpr-idle', '2:00');
      await tap('Start CPR');
      await advanceClock(276);
      await captureState('cpr-running', 'Total 04:36');
      await advanceClock(77);
      await captureState('cpr-cycle-ending', '0:07');
      await tap('Pulse check');
      await advanceClock(12);
      await captureState('cpr-paused', '0:12');
      await tap('ROSC');
      await advanceClock(83);
      await captureState('cpr-rosc', '1:23');
      await captureState('cpr-rhythms', 'pVT');
    },
  },
  {
    name: 'wear-longest-values',
    dataset: 'longestValues',
    device: 'watch',
    async run({ captureState, tap }) {
      await captureState('call', '10:12:24');
      await tap(/^Methylprednisolone/);
      await captureState('undo', 'Undo');
    },
  },
];
