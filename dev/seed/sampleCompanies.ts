interface AccountDefinition {
  email: string;
  displayName: string;
}

export interface DriverDefinition extends AccountDefinition {
  defaultPlateNumber?: string;
  defaultWaypoints?: string[];
  /** The number of past days that the seed fills with trips. */
  historyDayCount?: number;
}

export interface CompanyDefinition {
  code: string;
  name: string;
  allowGalleryPhoto: boolean;
  plateNumbers: string[];
  /** The account of OfficerSimulator. A manager can also confirm records. */
  manager: AccountDefinition;
  drivers: DriverDefinition[];
}

export const SAMPLE_COMPANIES: CompanyDefinition[] = [
  {
    code: 'MINATO24',
    name: 'みなと設備株式会社',
    allowGalleryPhoto: false,
    plateNumbers: [
      '品川 400 さ 12-34',
      '品川 400 す 56-78',
      '品川 480 あ 20-15',
      '横浜 500 な 90-12',
      '川崎 100 せ 31-07',
    ],
    manager: { email: 'y.tanaka@example.com', displayName: '田中 由美' },
    drivers: [
      {
        email: 'k.sato@example.com',
        displayName: '佐藤 健太',
        defaultPlateNumber: '品川 400 さ 12-34',
        defaultWaypoints: ['川崎倉庫', '鶴見'],
        historyDayCount: 150,
      },
      { email: 'm.mori@example.com', displayName: '森 美咲' },
    ],
  },
  {
    code: 'HOKUTO88',
    name: '北斗フーズ株式会社',
    allowGalleryPhoto: true,
    plateNumbers: ['札幌 400 た 24-68', '札幌 800 さ 13-57'],
    manager: { email: 'a.kobayashi@example.com', displayName: '小林 彩' },
    drivers: [
      {
        email: 'd.ito@example.com',
        displayName: '伊藤 大輔',
        defaultPlateNumber: '札幌 400 た 24-68',
        defaultWaypoints: ['中央卸売市場', '小樽営業所'],
      },
    ],
  },
];
