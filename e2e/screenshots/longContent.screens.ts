import { DRIVER, MANAGER } from '../harness/testCompany';
import { test } from './fixtures';

const LONG_PLATE_NUMBER = '営業第三部 冷凍冷蔵車 尾張小牧 800 あ 12-34';
const LONG_TEXT =
  '首都高速湾岸線は事故のため通行止めです。国道357号へ迂回し、休憩を必ず取ってください。'.repeat(
    4,
  );

test.use({
  companyOverrides: {
    name: '株式会社みなと総合設備メンテナンスサービス 東日本第二事業本部',
    plateNumbers: [
      LONG_PLATE_NUMBER,
      ...Array.from(
        { length: 199 },
        (_, index) => `品川 400 さ ${1000 + index}`,
      ),
    ],
    manager: {
      ...MANAGER,
      displayName: 'Maria Fernanda Takahashi de Oliveira Santos',
    },
    drivers: [
      {
        ...DRIVER,
        displayName:
          'ウィジェシンハ・ムディヤンセラゲ・チャミンダ・プラディープ',
        defaultPlateNumber: LONG_PLATE_NUMBER,
        defaultWaypoints: Array.from(
          { length: 10 },
          (_, index) =>
            `横浜みなとみらい21中央地区 第${index + 1}街区 再開発ビル新築工事 現場事務所`,
        ),
      },
    ],
  },
});

test('long content', async ({ app, phone, officer, captureScreen }) => {
  const { common, fields, form, home, result } = app.texts;
  await phone.launchSignedIn();
  await app.openRollCall('departure');
  await captureScreen('long-1-form');

  await app.pressButton(new RegExp(fields.vehicle));
  await captureScreen('long-2-vehicle-picker');
  await app.pressDialogButton(common.close);

  await app.getField(form.note).fill(LONG_TEXT);
  await app.submitDetails({ startOdometerKm: 1_234_567.8 });
  await app.submitDetectorPhoto();
  await captureScreen('long-3-review');

  await app.sendRollCall();
  await officer.decideOpenRollCall('approved', LONG_TEXT);
  await app.getHeading(result.title.approved).waitFor();
  await captureScreen('long-4-result');

  await app.pressButton(common.done);
  await app.getHeading(home.status.onDuty).waitFor();
  await captureScreen('long-5-home');

  await app.openTab('Settings');
  await captureScreen('long-6-settings');
});
