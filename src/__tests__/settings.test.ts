import { fireEventAsync, screen } from '@testing-library/react-native';

import { launchApp, launchSignedIn, restartApp } from '../testing/appLifecycle';
import { advanceSeconds } from '../testing/clock';
import { phone } from '../testing/fakePhone';
import {
  failRoute,
  listRequests,
  restoreRoutes,
  server,
} from '../testing/fakeServer';
import { returnFromBackground, setConnected } from '../testing/systemEvents';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
  selectOption,
  selectTab,
  selectVehicle,
} from '../testing/userActions';

async function openSettings() {
  await launchSignedIn();
  await selectTab('Settings');
}

async function selectJapanese() {
  await pressButton(/^Language/);
  await selectOption('日本語');
}

describe('the language', () => {
  it("starts as the phone's", async () => {
    phone.preferredLanguages = ['vi', 'ja', 'en'];

    await launchSignedIn();

    expect(getHeading('出発前')).toBeOnTheScreen();
  });

  it("applies to the server's messages before sign-in", async () => {
    phone.preferredLanguages = ['ja'];
    await launchApp();

    await pressButton('English');
    await enterText('Company code', 'MINATO24');
    await pressButton('Next');

    const [{ request }] = listRequests('POST /auth/company-code');
    expect(request.headers.get('Accept-Language')).toBe('en');
  });

  it('is saved to /me', async () => {
    await openSettings();

    await selectJapanese();

    expect(server.driver.locale).toBe('ja');
  });

  it('that was selected offline is saved after a restart and a reconnect', async () => {
    await openSettings();
    await setConnected(false);
    await selectJapanese();

    await restartApp();
    await setConnected(true);

    expect(server.driver.locale).toBe('ja');
  });

  it('is saved at the next return from the background after a 5xx', async () => {
    await openSettings();
    failRoute('PUT /me', 503);
    await selectJapanese();
    restoreRoutes();

    await advanceSeconds(11);
    await returnFromBackground();

    expect(server.driver.locale).toBe('ja');
  });
});

describe('trip defaults', () => {
  beforeEach(() => openSettings());

  it('can be left without a vehicle', async () => {
    await pressButton(/^Vehicle/);

    await selectVehicle('Same as my last trip');

    expect(server.driver.defaultVehicleId).toBeNull();
  });

  it('keep a typed waypoint after a failed save', async () => {
    failRoute('PUT /me', 500);
    await pressButton(/^Waypoints/);
    await pressButton('Add waypoint');
    await enterText('Waypoint name', '大井埠頭');

    await pressButton('Add');

    expect(screen.getByLabelText('Waypoint name')).toHaveDisplayValue(
      '大井埠頭',
    );
    expect(getButton('Add')).toBeEnabled();
  });
});

it('opens a sheet while the previous one is still closing', async () => {
  await launchSignedIn();
  await selectTab('Settings');
  await pressButton(/^Language/);

  await fireEventAsync.press(screen.getByRole('radio', { name: 'English' }));
  await fireEventAsync.press(
    screen.getByRole('button', { name: /^Appearance/ }),
  );

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
});
