export const DETECTOR_IMAGE_SIZE_PX = { width: 960, height: 1280 };

export interface DetectorScene {
  readingMgL: number;
  tiltDegrees?: number;
  lighting?: keyof typeof SKY_COLORS;
}

const SKY_COLORS = {
  day: ['#7FB2E5', '#DCEBF7'],
  dusk: ['#35477D', '#F2B48A'],
} as const;

/** Segments a to g of a seven-segment digit in a 66 × 124 box. */
const SEGMENT_PATHS = {
  a: 'M9 7l7-7h34l7 7-7 7H16z',
  b: 'M59 9l7 7v37l-7 7-7-7V16z',
  c: 'M59 64l7 7v37l-7 7-7-7V71z',
  d: 'M9 117l7-7h34l7 7-7 7H16z',
  e: 'M7 64l7 7v37l-7 7-7-7V71z',
  f: 'M7 9l7 7v37l-7 7-7-7V16z',
  g: 'M9 62l7-7h34l7 7-7 7H16z',
};
const SEGMENTS_BY_DIGIT =
  'abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg'.split(' ');
const DIGIT_OFFSETS_PX = [356, 458, 540];

function renderDigit(digit: string, digitIndex: number): string {
  const segments = Object.entries(SEGMENT_PATHS).map(([name, path]) => {
    const isActive = SEGMENTS_BY_DIGIT[Number(digit)]?.includes(name);
    return `<path d="${path}" opacity="${isActive ? 1 : 0.06}"/>`;
  });
  return `<g transform="translate(${DIGIT_OFFSETS_PX[digitIndex]} 484) skewX(-4)">${segments.join('')}</g>`;
}

/** Draws a detector held in front of a steering wheel. It uses no font, so sharp and browsers render it alike. */
export function renderDetectorSvg({
  readingMgL,
  tiltDegrees = -4,
  lighting = 'day',
}: DetectorScene): string {
  const { width, height } = DETECTOR_IMAGE_SIZE_PX;
  const [zenithColor, horizonColor] = SKY_COLORS[lighting];
  const digits = [...readingMgL.toFixed(2).replace('.', '')];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 960 1280">
  <defs>
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenithColor}"/><stop offset="1" stop-color="${horizonColor}"/></linearGradient>
    <linearGradient id="dashboard" x2="0" y2="1"><stop stop-color="#55647A"/><stop offset="1" stop-color="#1B2330"/></linearGradient>
    <linearGradient id="case"><stop stop-color="#FFFFFF"/><stop offset=".75" stop-color="#EEF2F8"/><stop offset="1" stop-color="#D3DBE7"/></linearGradient>
    <linearGradient id="display" x2="0" y2="1"><stop stop-color="#A9CFB4"/><stop offset="1" stop-color="#C9E6CE"/></linearGradient>
    <filter id="defocus"><feGaussianBlur stdDeviation="9"/></filter>
  </defs>
  <g filter="url(#defocus)">
    <rect x="-40" y="-40" width="1040" height="420" fill="url(#sky)"/>
    <path d="M-40 340V170h130v50h70V120h120v130h110v-50h190v40h90V140h110v70h90v-40h130v170z" fill="#5B7396" opacity=".5"/>
    <path d="M-40 330Q480 230 1000 330v990H-40z" fill="url(#dashboard)"/>
    <rect x="110" y="590" width="740" height="260" rx="130" fill="#141B27"/>
    <g fill="none" stroke="#6FA8FF" stroke-width="10" opacity=".6"><circle cx="250" cy="730" r="80"/><circle cx="710" cy="730" r="80"/></g>
    <circle cx="480" cy="980" r="510" fill="none" stroke="#0D121B" stroke-width="104"/>
    <circle cx="480" cy="980" r="538" fill="none" stroke="#3A465A" stroke-width="12"/>
    <path d="M-20 900l320-50h360l320 50v130l-300 60-90 240H370l-90-240-300-60z" fill="#111823"/>
  </g>
  <g transform="translate(0 64) rotate(${tiltDegrees} 480 640)">
    <path d="M400 1040q-20 130 110 190l40 140h330l-70-220q20-130-60-260l-120-40z" fill="#E2AC86"/>
    <rect x="428" y="236" width="104" height="120" rx="24" fill="#C5D0DF"/>
    <rect x="446" y="250" width="68" height="14" rx="7" fill="#66768F"/>
    <rect x="278" y="326" width="420" height="790" rx="104" fill="#0B1320" opacity=".25"/>
    <rect x="270" y="314" width="420" height="790" rx="104" fill="url(#case)"/>
    <circle cx="480" cy="378" r="13" fill="${readingMgL > 0 ? '#EF4444' : '#10B981'}"/>
    <rect x="306" y="432" width="348" height="264" rx="38" fill="#27344B"/>
    <rect x="322" y="448" width="316" height="232" rx="24" fill="url(#display)"/>
    <g fill="#14261C">${digits.map(renderDigit).join('')}<circle cx="432" cy="600" r="8"/></g>
    <path d="M508 654v-20m0 8q0-8 7-8t7 8v12m0-12q0-8 7-8t7 8v12M563 644a9 10 0 1 0 0 .1m0-10v21q0 13-16 8M572 658l11-34M593 626v28h16" fill="none" stroke="#14261C" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M346 636h36v6h4v8h-4v6h-36z" fill="#14261C" opacity=".8"/>
    <circle cx="480" cy="812" r="66" fill="#D9E1EC"/>
    <circle cx="480" cy="812" r="54" fill="#1D5BDB"/>
    <path d="M466 796a23 23 0 1 0 28 0M480 786v24" fill="none" stroke="#FFFFFF" stroke-width="7" stroke-linecap="round"/>
    <path d="M430 970h100M430 998h100M450 1026h60" stroke="#C5D0DF" stroke-width="10" stroke-linecap="round"/>
    <g fill="none" stroke="#F1C3A0" stroke-linecap="round">
      <path d="M262 790l52 10M256 874l74 12M264 956l66 10M284 1034l44 6" stroke-width="76"/>
      <path d="M752 1080q-6-130-70-230" stroke-width="104"/>
    </g>
    <ellipse cx="678" cy="852" rx="24" ry="31" transform="rotate(-30 678 852)" fill="#FADFCB"/>
  </g>
</svg>`;
}
