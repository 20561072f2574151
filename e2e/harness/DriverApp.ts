import type { FrameLocator, Locator, Page } from '@playwright/test';
import type { SmtpCaptureServer } from '../../dev/services/SmtpCaptureServer';
import englishTexts from '../../src/i18n/languages/en.json' with { type: 'json' };
import japaneseTexts from '../../src/i18n/languages/ja.json' with { type: 'json' };

type Texts = typeof englishTexts;

/** The app as a driver sees and operates it. Its steps work in both languages. */
export class DriverApp {
  readonly texts: Texts;

  constructor(
    readonly root: Page | FrameLocator,
    private readonly smtpServer: SmtpCaptureServer,
    locale = 'en',
  ) {
    this.texts = locale.startsWith('ja') ? japaneseTexts : englishTexts;
  }

  /** Matches the whole text, and skips the screens beneath the current one. */
  getText(text: string | RegExp): Locator {
    return this.root
      .getByText(text, { exact: true })
      .and(this.root.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  getHeading(name: string): Locator {
    return this.root.getByRole('heading', { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.root.getByRole('textbox', { name, exact: true });
  }

  getAlert(text: string | RegExp): Locator {
    return this.root.getByRole('alert').filter({ hasText: text });
  }

  getVideoPage(): FrameLocator {
    return this.root.getByTitle(this.texts.call.video).contentFrame();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.root
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async openTab(tabName: keyof Texts['tabs']): Promise<void> {
    await this.root
      .getByRole('tab', { name: this.texts.tabs[tabName] })
      .click();
  }

  async enterCompanyCode(companyCode: string): Promise<void> {
    await this.getField(this.texts.auth.companyCode).fill(companyCode);
    await this.pressButton(this.texts.common.next);
  }

  async signIn(email: string): Promise<void> {
    const { auth } = this.texts;
    await this.getField(auth.email).fill(email);
    const signInCode = await this.smtpServer.captureSignInCode(email, () =>
      this.pressButton(auth.sendCode),
    );
    const fieldName = auth.signInCode.replace(
      '{{signInCodeLength}}',
      String(signInCode.length),
    );
    await this.getField(fieldName).fill(signInCode);
  }

  async openRollCall(kind: 'departure' | 'return'): Promise<void> {
    await this.pressButton(this.texts.rollCall.title[kind]);
  }

  async answerHealthCheck(): Promise<void> {
    const { common, health } = this.texts;
    const answers = [
      [health.question.ill, common.no],
      [health.question.fatigued, common.no],
      [health.question.slept, common.yes],
    ];
    for (const [question, answer] of answers) {
      await this.root
        .getByRole('radiogroup', { name: question })
        .getByRole('radio', { name: answer })
        .click();
    }
  }

  /** Completes the open form as a healthy driver. Leads to Detector photo. */
  async submitDetails({
    startOdometerKm,
    endOdometerKm,
  }: { startOdometerKm?: number; endOdometerKm?: number } = {}): Promise<void> {
    const { common, fields } = this.texts;
    if (startOdometerKm) {
      await this.getField(fields.startOdometerKm).fill(String(startOdometerKm));
    }
    if (endOdometerKm) {
      await this.getField(fields.endOdometerKm).fill(String(endOdometerKm));
    }
    await this.answerHealthCheck();
    await this.pressButton(common.next);
  }

  async takePhoto(): Promise<void> {
    await this.pressButton(this.texts.detector.shutter);
    await this.pressButton(this.texts.detector.use);
  }

  /** Completes Detector photo. Leads to the screen with Send. */
  async submitDetectorPhoto(reading = '0.00'): Promise<void> {
    await this.takePhoto();
    await this.getField(this.texts.fields.reading).fill(reading);
    await this.pressButton(this.texts.common.next);
    await this.getButton(this.texts.review.send).waitFor();
  }

  /** Goes from Home to Detector photo. */
  async startDeparture(): Promise<void> {
    await this.openRollCall('departure');
    await this.submitDetails({ startOdometerKm: 12_000 });
    await this.getHeading(this.texts.detector.title).waitFor();
  }

  /** Goes from Home to the screen with Send. */
  async prepareDeparture(reading?: string): Promise<void> {
    await this.startDeparture();
    await this.submitDetectorPhoto(reading);
  }

  /** Goes from Home to the screen with Send. */
  async prepareReturn(endOdometerKm: number): Promise<void> {
    await this.openRollCall('return');
    await this.submitDetails({ endOdometerKm });
    await this.submitDetectorPhoto();
  }

  async sendRollCall(): Promise<void> {
    await this.pressButton(this.texts.review.send);
    await this.getHeading(this.texts.call.waitingTitle).waitFor();
  }

  async requestOneHourLaterReturn(): Promise<void> {
    const { home, requests, returnChange } = this.texts;
    await this.pressButton(home.changeReturnTime);
    await this.pressButton(returnChange.delay.oneHour);
    await this.pressButton(returnChange.reason.traffic);
    await this.pressButton(requests.send);
  }

  async signOut(): Promise<void> {
    const { label } = this.texts.settings.signOut;
    await this.openTab('Settings');
    await this.pressButton(label);
    await this.pressDialogButton(label);
  }
}
