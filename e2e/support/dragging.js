const MOVE_STEP_COUNT = 12;

/** Presses `locator`, holds for `holdMs` and moves by `x` and `y`. `page.mouse.up()` releases it. */
export async function startDragging(locator, { x = 0, y = 0, holdMs = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await locator.page().waitForTimeout(holdMs);
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: MOVE_STEP_COUNT,
  });
}
