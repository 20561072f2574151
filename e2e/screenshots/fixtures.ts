import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { test as baseTest, expect } from '../harness/fixtures';

const OUTPUT_DIRECTORY = new URL('../../screenshots/', import.meta.url);

export interface ScreenshotOptions {
  fontScale: 1 | 2;
}

interface ScreenshotFixtures {
  /** Checks the current screen with axe and saves it as `<project>/<name>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

async function waitUntilDrawn(page: Page): Promise<void> {
  const sheetTitles = await page.getByRole('dialog').getByRole('heading').all();
  for (const sheetTitle of sheetTitles) {
    await expect(sheetTitle).toBeInViewport();
  }
  await page.evaluate(() => document.fonts.ready);
}

async function listSevereViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],
  async captureScreen({ page, phone, fontScale }, provide, { project }) {
    await phone.updateSettings({ fontScale });
    await provide(async name => {
      await waitUntilDrawn(page);
      expect.soft(await listSevereViolations(page), name).toEqual([]);
      await page.screenshot({
        path: fileURLToPath(
          new URL(`${project.name}/${name}.png`, OUTPUT_DIRECTORY),
        ),
      });
    });
  },
});

/** Leaves matching requests unanswered, which keeps a screen in its loading state. */
export async function suspendRequests(
  page: Page,
  urlPattern: string,
): Promise<void> {
  await page.route(urlPattern, () => {});
}

export async function failRequests(
  page: Page,
  urlPattern: string,
  status = 503,
): Promise<void> {
  await page.route(urlPattern, route => route.fulfill({ status }));
}
