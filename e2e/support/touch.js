const MOVE_STEP_COUNT = 12;
const MOVE_STEP_MS = 20;

/** Returns the center of `locator` once it has stopped moving. */
async function getCenter(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Touches the point `from` for holdMs, moves to `to` if given, and releases after dwellMs.
 * A release while moving starts a fling, which consumes the next tap.
 */
async function performTouch(page, { from, to, holdMs = 0, dwellMs = 0 }) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [from]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; to && step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const x = from.x + (to.x - from.x) * fraction;
    const y = from.y + (to.y - from.y) * fraction;
    await dispatchTouch('touchMove', [{ x, y }]);
    await page.waitForTimeout(MOVE_STEP_MS);
  }
  await page.waitForTimeout(dwellMs);
  await dispatchTouch('touchEnd', []);
}

module.exports = { getCenter, performTouch };
