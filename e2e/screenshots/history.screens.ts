import { addSampleHistory } from '../../dev/seed/sampleHistory';
import { START_TIME } from '../harness/TestClock';
import { suspendRequests, test } from './fixtures';

test('empty History', async ({ app, phone, page, captureScreen }) => {
  await suspendRequests(page, '**/rollcalls');
  await phone.launchSignedIn();
  await app.openTab('History');
  await captureScreen('history-1-loading');

  await page.unrouteAll();
  await phone.restartApp();
  await app.openTab('History');
  await app.getHeading(app.texts.history.emptyTitle).waitFor();
  await captureScreen('history-2-empty');
});

test('History', async ({ app, phone, page, company, captureScreen }) => {
  const { common, history } = app.texts;
  const confirmedRecords = app.getButton(new RegExp(history.confirmed));
  await company.addHistory(builder =>
    addSampleHistory(builder, START_TIME, 45),
  );
  await phone.launchSignedIn();
  await app.openTab('History');
  await confirmedRecords.first().waitFor();
  await captureScreen('history-3-list');

  await app.pressButton(history.jumpToMonth);
  await captureScreen('history-4-month-picker');
  await page.getByRole('radio').nth(4).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen('history-5-empty-month');

  await app.pressButton(/2026/);
  await page.getByRole('radio').nth(1).click();
  await confirmedRecords.first().waitFor();
  await captureScreen('history-5-earlier-month');

  await confirmedRecords.first().click();
  await app.getButton(history.enlargePhoto).waitFor();
  await captureScreen('history-6-record');
  await app.getText(history.confirmed).scrollIntoViewIfNeeded();
  await captureScreen('history-7-record-timeline');

  await app.pressButton(history.enlargePhoto);
  await captureScreen('history-8-photo');
  await app.pressButton(common.close);
  await app.pressButton(common.back);

  await phone.updateSettings({ isOnline: false });
  await confirmedRecords.nth(1).click();
  await app.getText(history.photoNeedsNetwork).waitFor();
  await captureScreen('history-9-record-offline');
});
