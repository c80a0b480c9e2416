const { expect, test } = require('@playwright/test');

const { SCENARIOS } = require('./catalog');
const { runScenario } = require('./catalog/runScenario');
const { PANEL_VIEWPORT } = require('./support/app');
const { setColorScheme } = require('./support/colorScheme');

const FAILING_IMPACTS = ['serious', 'critical'];

// The color scheme changes only colors, so one scheme runs only the contrast rule.
const AXE_OPTIONS_BY_SCHEME = {
  light: { rules: { 'target-size': { enabled: true } } },
  dark: { runOnly: ['color-contrast'] },
};

/**
 * Runs in the page. By default, label-content-name-mismatch requires all of a control's text in its
 * name. Tiles and rows keep details in accessibilityHint, which a browser does not receive, and
 * leave running timers out of their names, so one whole line of the text is required instead.
 */
function configureLabelInNameCheck() {
  function evaluate(element, _options, virtualNode) {
    const normalizeText = (text) => text.replace(/\s+/g, ' ').trim().toLowerCase();
    const name = normalizeText(window.axe.commons.text.accessibleTextVirtual(virtualNode));
    // Hyphenated words are rejoined, and a line that holds only an icon is not text.
    const lines = element.innerText.replaceAll('-\n', '').match(/^.*\w.*$/gm);
    return lines === null || lines.some((line) => name.includes(normalizeText(line)));
  }
  window.axe.configure({ checks: [{ id: 'label-content-name-mismatch', evaluate }] });
}

/** Returns a line for each element in `locator` with a serious or critical axe-core finding. */
async function findViolations(locator, axeOptions) {
  const violations = await locator.evaluate(
    async (element, options) => (await window.axe.run(element, options)).violations,
    { ...axeOptions, resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const scenario of SCENARIOS) {
  test(`the ${scenario.name} states have no serious accessibility violation`, async ({ page }) => {
    test.slow();
    if (scenario.device === 'watch') await page.setViewportSize(PANEL_VIEWPORT);
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });

    await runScenario(page, scenario, async (stateName, locator) => {
      await page.evaluate(configureLabelInNameCheck);
      for (const [colorScheme, axeOptions] of Object.entries(AXE_OPTIONS_BY_SCHEME)) {
        await setColorScheme(page, colorScheme);
        const violations = await findViolations(locator, axeOptions);
        expect.soft(violations, `${stateName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
