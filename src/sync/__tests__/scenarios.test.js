import { loadScenarios, runScenario } from './runScenario';

test.each(loadScenarios())('$name', async (scenario) => {
  const outcomes = await runScenario(scenario);

  expect(outcomes.map(({ observed }) => observed)).toMatchObject(
    outcomes.map(({ expected }) => expected),
  );
});
