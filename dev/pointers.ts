import type {Locator, Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** Real input, sent through the browser as a device would send it. */
export interface Pointer {
  press(point: Point): Promise<void>;
  moveTo(point: Point, steps?: number): Promise<void>;
  release(): Promise<void>;
}

export async function centreOf(element: Locator): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) {
    throw new Error(`${element} is not on the page`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

export function mouseOf({mouse}: Page): Pointer {
  return {
    async press({x, y}) {
      await mouse.move(x, y);
      await mouse.down();
    },
    moveTo: ({x, y}, steps = 4) => mouse.move(x, y, {steps}),
    release: () => mouse.up(),
  };
}

/** Playwright can only tap, so this speaks the DevTools protocol. */
export async function fingerOf(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  let at: Point = {x: 0, y: 0};

  async function touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: Point[]
  ): Promise<void> {
    at = touchPoints[0] ?? at;
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  return {
    press: point => touch('touchStart', point),
    async moveTo(to, steps = 4) {
      const {x, y} = at;
      for (let step = 1; step <= steps; step++) {
        await touch('touchMove', {
          x: x + ((to.x - x) * step) / steps,
          y: y + ((to.y - y) * step) / steps,
        });
      }
    },
    release: () => touch('touchEnd'),
  };
}
