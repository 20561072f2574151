/** SVG path data and its color. A shape with `strokeWidth` is stroked, any other is filled. */
export type Shape = [path: string, color: string, strokeWidth?: number];

export interface VideoScene {
  background: Shape[];
  person?: { body: Shape[]; backHair: Shape[]; head: Shape[] };
}

export const VIDEO_SCENE_SIZE_PX = { width: 450, height: 800 };

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

const NECK: Shape = ['M197 410h56v78l-28 34-28-34z', '#E5AF8A'];
const SHOULDERS_PATH =
  'M30 800l18-210q8-72 76-92l66-22h70l66 22q68 20 76 92l18 210z';
const COLLAR_PATH = 'M195 464l30 52-36 22-19-54zM255 464l-30 52 36 22 19-54z';
const FACE: Shape[] = [
  [createEllipsePath(146, 356, 13, 18), '#EDB994'],
  [createEllipsePath(304, 356, 13, 18), '#EDB994'],
  [createEllipsePath(225, 346, 80, 96), '#F6CDAB'],
  [createEllipsePath(175, 384, 15, 10), '#F4B39C'],
  [createEllipsePath(275, 384, 15, 10), '#F4B39C'],
  ['M219 378q6 6 12 0', '#D89B76', 4],
  ['M178 326q14-9 28-3M272 326q-14-9-28-3', '#3A2A26', 5],
];

const officer: VideoScene = {
  background: [
    ['M0 0h450v800H0z', '#3F5F94'],
    ['M0 170h150v270H0z', '#B9D8F7'],
    ['M0 440V330h36v-44h44v80h30v-48h40v122z', '#8DB4E2'],
    ['M-10 170h160v270H-10M68 170v270', '#E8F0FB', 9],
    [
      'M366 430q-44-30-34-84 34 26 34 84q-10-76 22-112 14 60-22 112q20-56 62-58-12 46-62 58z',
      '#5ECFB0',
    ],
    ['M340 426h56l-8 50h-40z', '#F5F6FA'],
    ['M316 481h150', '#27406E', 10],
    ['M92 800V490q0-56 56-56h154q56 0 56 56v310z', '#2B3C5C'],
  ],
  person: {
    backHair: [
      [
        'M122 350q-4-124 103-124t103 124l4 74q0 36-50 36H168q-50 0-50-36z',
        '#35241F',
      ],
    ],
    body: [
      [SHOULDERS_PATH, '#152D5E'],
      ['M180 482h90l-45 170z', '#EAF1FF'],
      NECK,
      [COLLAR_PATH, '#FFFFFF'],
      [
        'M170 484l55 168-80-88 18-16-22-14zM280 484l-55 168 80-88-18-16 22-14z',
        '#27488C',
      ],
    ],
    head: [
      ...FACE,
      [
        'M138 352q-10-116 87-116t87 116q-22-30-50-68-44 34-100 32-16 12-24 36z',
        '#47302A',
      ],
      ['M128 340q-2-112 97-112t97 112', '#CBD5E1', 9],
      ['M324 376q-4 42-52 42', '#0F172A', 5],
      ['M130 344v28M320 344v28', '#0F172A', 28],
      ['M266 418h10', '#0F172A', 15],
    ],
  },
};

const driver: VideoScene = {
  background: [
    ['M0 0h450v800H0z', '#8794A8'],
    ['M0 150q225-50 450 0v290H0z', '#CFE6FA'],
    [createEllipsePath(384, 240, 34), '#FFE6A8'],
    ['M0 440v-90q50-60 100-10 130-40 240 10 60-60 110-10v100z', '#8FCBA8'],
    ['M0 430h450v370H0z', '#475569'],
    [
      'M118 290q0-50 50-50h114q50 0 50 50v140H118zM20 800V540q0-90 100-90h210q100 0 100 90v260z',
      '#273244',
    ],
  ],
  person: {
    backHair: [[createEllipsePath(225, 316, 88, 80), '#1F2430']],
    body: [
      [SHOULDERS_PATH, '#4F9A94'],
      NECK,
      [COLLAR_PATH, '#7BBDB6'],
      ['M225 524v276M108 620h72v64h-72z', '#3B7D78', 5],
      ['M-20 440L112 500L340 820', '#1A2230', 38],
    ],
    head: [
      ...FACE,
      ['M140 304q0-92 85-92t85 92z', '#1D5BDB'],
      ['M128 312q97-66 194 0-97-18-194 0z', '#152D5E'],
      [createEllipsePath(225, 250, 13), '#FFFFFF', 6],
    ],
  },
};

/** What the driver's back camera sees. */
const carPark: VideoScene = {
  background: [
    ['M0 0h450v800H0z', '#BBDAF7'],
    [createEllipsePath(350, 190, 44), '#FFE6A8'],
    ['M0 440V290l130-50 130 50v50h190v100z', '#E8EEF6'],
    ['M40 330h76v110H40zM144 330h76v110h-76z', '#8794A8'],
    ['M0 440h450v360H0z', '#66768F'],
    ['M110 470L20 620M225 470v150M340 470l90 150', '#F5F6FA', 7],
    ['M0 620q225-60 450 0v180H0z', '#273244'],
    [createEllipsePath(260, 800, 170), '#0D121B', 40],
  ],
};

export const VIDEO_SCENES = { officer, driver, carPark };
