import { failRequests, test } from './fixtures';

test('sign-in', async ({ app, phone, page, company, captureScreen }) => {
  const { auth } = app.texts;
  await phone.launchApp();
  await app.getField(auth.companyCode).waitFor();
  await captureScreen('auth-1-company-code');

  await app.enterCompanyCode('MINAT024');
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-2-company-not-found');

  await app.enterCompanyCode(company.code);
  await app.getField(auth.email).fill('unknown@example.com');
  await captureScreen('auth-3-email');

  await app.pressButton(auth.sendCode);
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-4-not-on-roster');

  await app.getField(auth.email).fill(company.driver.email);
  await app.pressButton(auth.sendCode);
  await app.getHeading(auth.codeTitle).waitFor();
  await page.getByRole('textbox').fill('4815');
  await captureScreen('auth-5-code');

  await page.getByRole('textbox').fill('481516');
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-6-wrong-code');
});

test('expired token', async ({ app, phone, page, captureScreen }) => {
  await failRequests(page, '**/me', 401);
  await phone.launchSignedIn();
  await app.getText(app.texts.auth.expired).waitFor();
  await captureScreen('auth-7-expired');
});
