import type { FrameLocator, Locator, Page } from '@playwright/test';

export const WIDE_VIEWPORT = { width: 1440, height: 900 };

/** The preview in a wide window: DevToolsPanel beside the phone frame. */
export class Panel {
  constructor(private readonly page: Page) {}

  getCard(title: string): Locator {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  getPhoneFrame(): FrameLocator {
    return this.page.getByTitle('Phone').contentFrame();
  }

  getVideoPage(): FrameLocator {
    return this.page.getByTitle("Officer's video").contentFrame();
  }

  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async selectOfficerMode(name: string): Promise<void> {
    await this.getCard('Officer').getByRole('radio', { name }).check();
  }
}
