import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 20;
const PINCH_START_OFFSET_PIXELS = 40;
/** Exceeds the long-press duration after which a sortable list starts a drag. */
const DEFAULT_HOLD_MS = 500;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one touch point along each path at the same time. Playwright itself can only tap. */
async function moveTouchPoints(page: Page, paths: { from: Point; to: Point }[], holdMs: number) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  // A timer in the page always fires after the page's shorter long-press timer.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_STEP_COUNT),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Presses the center of `source` for `holdMs`, then drags it by `x` and `y` pixels. */
export async function dragByTouch(source: Locator, { x = 0, y = 0, holdMs = DEFAULT_HOLD_MS }) {
  const from = await getCenter(source);
  await moveTouchPoints(source.page(), [{ from, to: { x: from.x + x, y: from.y + y } }], holdMs);
}

/** Pinches around the center of `target`. A `scale` above 1 zooms in. */
export async function pinchByTouch(target: Locator, scale: number) {
  const { x, y } = await getCenter(target);
  const paths = [-PINCH_START_OFFSET_PIXELS, PINCH_START_OFFSET_PIXELS].map((offset) => ({
    from: { x: x + offset, y },
    to: { x: x + offset * scale, y },
  }));
  await moveTouchPoints(target.page(), paths, 0);
}
