import { deviceSettingsStore } from '../device/deviceStores';
import './systemBars.css';

const STATUS_BAR_SIZE_PX = { width: 390, height: 47 };
const MASK_SCALE = 3;
const CLOCK_FONT = '700 16px Figtree';
const CLOCK_REFRESH_INTERVAL_MS = 10_000;
const SIGNAL_PATH =
  'M302 28h3v4h-3zM307 26h3v6h-3zM312 23h3v9h-3zM317 20h3v12h-3z';
const AIRPLANE_PATH =
  'M321 26q0-1.5-3-1.5h-4l-5-6.5h-2l3 6.5h-4l-2-2.5h-1l1 4-1 4h1l2-2.5h4l-3 6.5h2l5-6.5h4q3 0 3-1.5z';

function drawStatusBarMask(): string {
  const canvas = document.createElement('canvas');
  canvas.width = STATUS_BAR_SIZE_PX.width * MASK_SCALE;
  canvas.height = STATUS_BAR_SIZE_PX.height * MASK_SCALE;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2d canvas context');

  context.scale(MASK_SCALE, MASK_SCALE);
  context.font = CLOCK_FONT;
  context.fillText(
    new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' }),
    38,
    32,
  );
  context.fill(
    new Path2D(
      deviceSettingsStore.getState().isOnline ? SIGNAL_PATH : AIRPLANE_PATH,
    ),
  );
  context.roundRect(330.5, 20.5, 23, 11, 3.5);
  context.stroke();
  context.beginPath();
  context.roundRect(332, 22, 20, 8, 2);
  context.roundRect(355, 24, 1.5, 4, 1);
  context.fill();
  return canvas.toDataURL();
}

/** Draws a status bar and a home indicator, and gives the app the matching safe-area insets. */
export async function renderSystemBars(): Promise<void> {
  const statusBar = Object.assign(document.createElement('div'), {
    className: 'status-bar',
  });
  const homeIndicator = Object.assign(document.createElement('div'), {
    className: 'home-indicator',
  });
  document.body.append(statusBar, homeIndicator);

  function updateStatusBar(): void {
    statusBar.style.maskImage = `url(${drawStatusBarMask()})`;
  }
  await document.fonts.load(CLOCK_FONT);
  updateStatusBar();
  deviceSettingsStore.subscribe(updateStatusBar);
  setInterval(updateStatusBar, CLOCK_REFRESH_INTERVAL_MS);
}
