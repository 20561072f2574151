import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { IllustrationFrame } from './IllustrationFrame';

export function WaypointsIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Path
        d="M62 136h58c24 0 22-26 44-26"
        fill="none"
        stroke="#6C9BF5"
        strokeWidth="5"
        strokeLinecap="round"
        strokeDasharray="1 11"
      />
      <Circle cx="58" cy="136" r="9" fill="#FBBF24" />
      <Circle cx="166" cy="110" r="9" fill="#34D399" />
      <Path
        d="M106 122C86 100 74 84 74 66a32 32 0 0 1 64 0c0 18-12 34-32 56z"
        fill="#FFFFFF"
        stroke="#152D5E"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Circle
        cx="106"
        cy="66"
        r="13"
        fill="#DBEAFE"
        stroke="#2563EB"
        strokeWidth="6"
      />
    </IllustrationFrame>
  );
}
