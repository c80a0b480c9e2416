/**
 * Every screen and state of the phone and Wear OS apps, for the screenshots and the accessibility
 * test. A scenario is `{ name, dataset, device?, run(steps) }`; runScenario.js defines the steps.
 */
const SCENARIOS = [
  ...require('./firstRun'),
  ...require('./activeCall'),
  ...require('./medications'),
  ...require('./cpr'),
  ...require('./review'),
  ...require('./settings'),
  ...require('./extremes'),
  ...require('./recovery'),
  ...require('./watch'),
];

module.exports = { SCENARIOS };
