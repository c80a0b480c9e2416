/** Sets the system color scheme, and waits until the app has rendered with it. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // A stability check spans two frames: the first dispatches the media query's change event.
  await page.locator('body').scrollIntoViewIfNeeded();
}

module.exports = { setColorScheme };
