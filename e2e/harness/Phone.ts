import type { Page } from '@playwright/test';
import {
  DEVICE_SETTINGS_KEY,
  KEYCHAIN_TOKEN_KEY,
  NOTIFICATIONS_KEY,
  PHOTO_STORE_NAME,
  type DeviceSettings,
  type NotificationState,
  type StoredNotification,
} from '../../dev/preview/device/deviceState';
import { DEV_API_PATH } from '../../dev/preview/shared/devApi';
import { getOnlyRow } from '../../server/src/db/database';
import { addSeconds } from '../../server/src/time';
import type { RootState } from '../../src/store/store';
import type { TestCompany } from './testCompany';
import type { TestStack } from './testStack';

/** `/phone.html` is the app alone. `/` adds OfficerSimulator and, in a wide window, the panel. */
type PreviewPath = '/phone.html' | '/';

/** A document of the app's origin that keeps the phone's storage accessible without the app. */
const IDLE_PATH = `${DEV_API_PATH}/config`;

/** The least time that a driver needs to close the app from the app switcher. */
const APP_SWITCHER_DURATION_MS = 300;

/** The simulated phone around the app: its process, clock, settings and storage. */
export class Phone {
  private constructor(
    readonly page: Page,
    private readonly stack: TestStack,
    private readonly company: TestCompany,
  ) {}

  /** Creates a phone with the server's time, on which the app is not running yet. */
  static async create(
    page: Page,
    stack: TestStack,
    company: TestCompany,
  ): Promise<Phone> {
    await page.clock.install({ time: stack.clock.now() });
    await page.goto(stack.previewUrl + IDLE_PATH);
    return new Phone(page, stack, company);
  }

  async launchApp(path: PreviewPath = '/phone.html'): Promise<void> {
    await this.page.goto(this.stack.previewUrl + path);
  }

  /** Stores what a completed sign-in of the company's driver stores, then launches the app. */
  async launchSignedIn(path?: PreviewPath): Promise<void> {
    const { code, name, driver } = this.company;
    const account: RootState['account'] = {
      company: { code, name },
      email: driver.email,
      driverId: driver.id,
      signInCodeRequest: null,
      isAuthSessionExpired: false,
    };
    await this.page.evaluate(
      entries => {
        Object.assign(localStorage, entries);
      },
      {
        [KEYCHAIN_TOKEN_KEY]: driver.token,
        'persist:root': JSON.stringify({ account: JSON.stringify(account) }),
      },
    );
    await this.launchApp(path);
  }

  async killApp(): Promise<void> {
    await this.page.clock.runFor(APP_SWITCHER_DURATION_MS);
    await this.page.goto(this.stack.previewUrl + IDLE_PATH);
  }

  async restartApp(): Promise<void> {
    await this.page.clock.runFor(APP_SWITCHER_DURATION_MS);
    await this.page.reload();
  }

  /** Advances the server's clock and this phone's. Each timer that became due fires once. */
  async advanceTime({ minutes = 0, seconds = 0 }): Promise<void> {
    const totalSeconds = minutes * 60 + seconds;
    this.stack.clock.setTime(addSeconds(this.stack.clock.now(), totalSeconds));
    await this.page.clock.fastForward(totalSeconds * 1000);
  }

  updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return this.updateStoredState(DEVICE_SETTINGS_KEY, changes);
  }

  async listReminders(): Promise<StoredNotification[]> {
    const json = await this.page.evaluate(
      key => sessionStorage.getItem(key),
      NOTIFICATIONS_KEY,
    );
    return json
      ? (JSON.parse(json) as NotificationState).scheduledNotifications
      : [];
  }

  async pressReminder(title: string): Promise<void> {
    const reminders = await this.listReminders();
    const { id } = getOnlyRow(
      reminders.filter(reminder => reminder.title === title),
    );
    await this.updateStoredState(NOTIFICATIONS_KEY, {
      pressedNotificationId: id,
    });
  }

  /** Returns the contents of AsyncStorage and the keychain as one string. */
  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  countPhotoFiles(): Promise<number> {
    return this.page.evaluate(async storeName => {
      function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
        return new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      }
      const databases = await indexedDB.databases();
      if (!databases.some(({ name }) => name === storeName)) return 0;
      const database = await getResult(indexedDB.open(storeName));
      return getResult(
        database.transaction(storeName).objectStore(storeName).count(),
      );
    }, PHOTO_STORE_NAME);
  }

  private updateStoredState(
    key: string,
    changes: Partial<DeviceSettings | NotificationState>,
  ): Promise<void> {
    return this.page.evaluate(
      update => {
        const state = JSON.parse(
          sessionStorage.getItem(update.key) ?? '{}',
        ) as object;
        sessionStorage.setItem(
          update.key,
          JSON.stringify({ ...state, ...update.changes }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key: update.key }));
      },
      { key, changes },
    );
  }
}
