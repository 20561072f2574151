import { expect, panelTest } from './harness/fixtures';
import { Panel } from './harness/Panel';

panelTest(
  'OfficerSimulator rejects a reading above 0.00',
  async ({ app, phone, panel }) => {
    await phone.launchSignedIn('/');
    await app.prepareDeparture('0.12');

    await app.sendRollCall();

    await expect(panel.getCard('Officer')).toContainText('Positive reading');
    await phone.advanceTime({ seconds: 10 });
    await expect(app.getHeading('Rejected')).toBeVisible();
  },
);

panelTest(
  'only the newest open tab runs OfficerSimulator',
  async ({ phone, panel, context, stack }) => {
    await phone.launchApp('/');
    await expect(panel.getCard('Officer')).toContainText(
      'No driver is waiting.',
    );

    const secondTab = await context.newPage();
    await secondTab.goto(stack.previewUrl);
    await expect(new Panel(secondTab).getCard('Officer')).toContainText(
      'No driver is waiting.',
    );
    await expect(panel.getCard('Officer')).toContainText('Another tab');

    await secondTab.close();
    await expect(panel.getCard('Officer')).toContainText(
      'No driver is waiting.',
    );
  },
);

panelTest(
  "the Network switch fails the phone's traffic",
  async ({ app, phone, panel, stack }) => {
    const probeServer = () =>
      app.getField('Company code').evaluate(
        async (_field, { host }) => {
          const request = new XMLHttpRequest();
          request.open('GET', `http://${host}/health`);
          request.send();
          const socket = new WebSocket(
            `ws://${host}/socket.io/?EIO=4&transport=websocket`,
          );
          const events = await Promise.all([
            new Promise<Event>(resolve => {
              request.onload = request.onerror = resolve;
            }),
            new Promise<Event>(resolve => {
              socket.onopen = socket.onerror = resolve;
            }),
          ]);
          return events.map(event => event.type);
        },
        { host: new URL(stack.config.publicUrl).host },
      );
    await phone.launchApp('/');
    expect(await probeServer()).toEqual(['load', 'open']);

    await panel
      .getCard('Phone')
      .getByRole('switch', { name: 'Network' })
      .uncheck();

    await expect.poll(probeServer).toEqual(['error', 'error']);
  },
);
