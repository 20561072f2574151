import {
  defineConfig,
  type PlaywrightTestOptions,
  type Project,
} from '@playwright/test';
import baseConfig from '../playwright.config';
import type { ScreenshotOptions } from './fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

function createProjects(
  language: string,
): Project<ScreenshotOptions & PlaywrightTestOptions>[] {
  const sizeProjects = (['light', 'dark'] as const).flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      use: { locale: language, colorScheme, viewport },
    })),
  );
  return [
    ...sizeProjects,
    { name: `${language}-large-text`, use: { locale: language, fontScale: 2 } },
  ];
}

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  globalSetup: '../harness/globalSetup.ts',
  testMatch: '*.screens.ts',
  timeout: 180_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: ['en', 'ja'].flatMap(createProjects),
});
