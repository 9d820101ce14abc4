const DRAG_STEP_COUNT = 12;
/** Steps of a few points give the gesture a velocity before it activates. */
const SWIPE_STEP_COUNT = 60;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses `locator`, holds for `holdMs` and moves down by `y`. `page.mouse.up()` releases it. */
export async function startDragging(locator, { y, holdMs }) {
  const page = locator.page();
  await locator.hover();
  const center = await getCenter(locator);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(center.x, center.y + y, { steps: DRAG_STEP_COUNT });
}

/** Moves a finger by `x` and `y` from the centre of `locator`. Returns a function that lifts it. */
export async function startSwiping(locator, { x = 0, y = 0 }) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const center = await getCenter(locator);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    const fraction = stepIndex / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: center.x + x * fraction, y: center.y + y * fraction }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
