import { describe, expect, it } from 'vitest';
import { downloadCsvRows } from '../../../test/csvDownload.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();

const exportRollCalls = ({ manager }: Scenario, query = 'lang=ja') =>
  downloadCsvRows(manager.api, `rollcalls.csv?${query}`);

describe('records', () => {
  it('lists every item of a decided and confirmed roll call', async () => {
    const scenario = await createScenario(app);
    const { id, tripId } = await scenario.createJoinedRollCall({
      note: '直行します',
    });
    app.clock.advanceMinutes(2);
    await scenario.recordVerdict(id);
    app.clock.advanceMinutes(60);
    await scenario.confirmRollCall(id);

    expect(await exportRollCalls(scenario)).toEqual([
      {
        確認者名: '佐藤 花子',
        運転者: '山田 太郎',
        自動車登録番号: '品川 400 さ 12-34',
        確認の日時: '2027-04-02 08:32',
        確認の方法: '電話（アルコール検知器使用）',
        酒気帯びの有無: '無',
        指示事項: '安全運転でお願いします',
        その他必要な事項: '直行します',
        区分: '運転前',
        '測定値（mg/L）': '0.00',
        判定: '承認',
        確認した管理者: '鈴木 一郎',
        管理者確認日時: '2027-04-02 09:32',
        送信日時: '2027-04-02 08:30',
        要確認事項: '',
        点呼ID: id,
        運行ID: tripId,
      },
    ]);
  });

  it('records alcohol that was detected after driving', async () => {
    const scenario = await createScenario(app);
    const returnEntries = await scenario.startTrip();
    app.clock.advanceMinutes(60);
    await scenario.createDecidedRollCall(
      { ...returnEntries, readingMgL: 0.2 },
      { verdict: 'rejected', alcoholDetected: true },
    );

    const [, returnRow] = await exportRollCalls(scenario);

    expect(returnRow).toMatchObject({
      区分: '運転後',
      酒気帯びの有無: '有',
      '測定値（mg/L）': '0.20',
      判定: '不承認',
      要確認事項: 'アルコール反応あり',
    });
  });

  it('marks a cancelled attempt as not checked', async () => {
    const scenario = await createScenario(app);
    const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.15 });
    await scenario.cancelRollCall(id);

    expect(await exportRollCalls(scenario)).toMatchObject([
      {
        酒気帯びの有無: '未確認',
        確認の方法: '未確認',
        確認の日時: '',
        '測定値（mg/L）': '0.15',
        判定: '取り消し',
      },
    ]);
  });

  it('names no checker for a call that timed out without a verdict', async () => {
    const scenario = await createScenario(app);
    await scenario.createJoinedRollCall();
    app.clock.advanceMinutes(15);

    expect(await exportRollCalls(scenario)).toMatchObject([
      { 確認者名: '', 酒気帯びの有無: '未確認', 判定: '取り消し（判定なし）' },
    ]);
  });

  it('adds adverse health answers to the remarks', async () => {
    const scenario = await createScenario(app);
    await scenario.createQueuedRollCall({
      health: { ill: true, fatigued: true, slept: false },
      note: '頭痛',
    });

    expect(await exportRollCalls(scenario)).toMatchObject([
      { その他必要な事項: '体調不良 / 疲労あり / 睡眠不足 / 頭痛' },
    ]);
  });

  it('omits drafts', async () => {
    const scenario = await createScenario(app);
    await scenario.createDraftWithPhoto();

    expect(await exportRollCalls(scenario)).toEqual([]);
  });
});

describe('date range', () => {
  it("covers whole days in the company's time zone", async () => {
    const scenario = await createScenario(app);
    for (const time of [
      '04-02T23:59:59.999',
      '04-03T00:00',
      '04-04T23:59:59.999',
      '04-05T00:00',
    ]) {
      app.clock.setTime(`2027-${time}+09:00`);
      await scenario.cancelRollCall((await scenario.createQueuedRollCall()).id);
    }

    const rows = await exportRollCalls(
      scenario,
      'from=2027-04-03&to=2027-04-04',
    );

    expect(rows.map(row => row['Sent at'])).toEqual([
      '2027-04-03 00:00',
      '2027-04-04 23:59',
    ]);
  });

  it('applies daylight saving time', async () => {
    const scenario = await createScenario(app, {
      timeZone: 'America/New_York',
    });
    await scenario.createQueuedRollCall();

    expect(await exportRollCalls(scenario)).toMatchObject([
      { 送信日時: '2027-04-01 19:30' },
    ]);
  });
});

describe('file format', () => {
  it('is a UTF-8 attachment named after its range', async () => {
    const { manager } = await createScenario(app);

    const { headers } = await manager.api.get(
      '/officer/exports/rollcalls.csv?from=2027-04-01&to=2027-04-30',
    );

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringMatching(
        /^attachment; filename="?rollcalls_2027-04-01_2027-04-30\.csv/,
      ) as string,
    });
  });

  it.each([
    [
      'ja-JP',
      '\uFEFF確認者名,運転者,自動車登録番号,確認の日時,確認の方法,酒気帯びの有無,指示事項,その他必要な事項,',
    ],
    [
      'en-US',
      '\uFEFFChecked by,Driver,Vehicle,Checked at,Method,Alcohol detected,Instructions,Other remarks,',
    ],
  ])(
    'starts with a BOM before the legal items in %s',
    async (language, expectedPrefix) => {
      const { manager } = await createScenario(app);

      const { text } = await manager.api
        .withHeaders({ 'Accept-Language': language })
        .get('/officer/exports/rollcalls.csv');

      expect(text.slice(0, expectedPrefix.length)).toBe(expectedPrefix);
    },
  );

  it.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['＝1+1', "'＝1+1"],
    ['first\n=1+1', '"first\n=1+1"'],
    ['"a",<b>𠮷🚚', '"""a"",<b>𠮷🚚"'],
  ])('keeps the note %j as text', async (note, expectedCell) => {
    const scenario = await createScenario(app);
    await scenario.createQueuedRollCall({ note });

    const { text } = await scenario.manager.api.get(
      '/officer/exports/rollcalls.csv',
    );

    expect(text).toContain(`,${expectedCell},`);
  });
});
