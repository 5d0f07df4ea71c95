import type { Page } from '@playwright/test';

import type { FixtureName } from '@dev/fixtures';

import { clickControl, openApp } from './app';

/** The morning after a push session in the sample data. */
const NOW = '2027-01-15T07:00';

export const BODY_MODEL_URL = /body.*\.glb/;

/** Opens the Muscles tab and waits until the body is drawn. */
export async function openMuscles(page: Page, fixture?: FixtureName): Promise<void> {
  await openApp(page, fixture, NOW);
  await clickControl(page, 'Muscles', 'tab');
  await page.locator('canvas').waitFor();
  await page.getByLabel('Drawing the body').waitFor({ state: 'detached' });
}

/** Makes context creation fail, as on a device without a usable GPU. Call before `openApp`. */
export async function disableWebGl(page: Page): Promise<void> {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}

/** Leaves the model's request pending, so that no context is created. Call before `openApp`. */
export async function stallBodyModel(page: Page): Promise<void> {
  await page.route(BODY_MODEL_URL, () => undefined);
}

interface GlCounters {
  frameCount: number;
  maxDrawCallsPerFrame: number;
}

declare global {
  interface Window {
    glCounters: GlCounters;
    reactCommitCount: number;
    /** Set by three when it is evaluated. */
    __THREE__?: string;
  }
}

/** Counts frames, each of which starts with a clear, and their draw calls. Call before `openApp`. */
export async function countGlCalls(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const counters = { frameCount: 0, maxDrawCallsPerFrame: 0 };
    let drawCallCount = 0;
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    prototype.clear = function (mask) {
      counters.frameCount += 1;
      drawCallCount = 0;
      clear.call(this, mask);
    };
    for (const name of ['drawElements', 'drawArrays'] as const) {
      const draw = prototype[name];
      prototype[name] = function (...args: number[]) {
        drawCallCount += 1;
        counters.maxDrawCallsPerFrame = Math.max(counters.maxDrawCallsPerFrame, drawCallCount);
        Reflect.apply(draw, this, args);
      };
    }
    window.glCounters = counters;
  });
}

/** Counts the commits of every React renderer through the DevTools hook. Call before `openApp`. */
export async function countReactCommits(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.reactCommitCount = 0;
    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => (window.reactCommitCount += 1),
      },
    });
  });
}
