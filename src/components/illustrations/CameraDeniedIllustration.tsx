import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from './IllustrationFrame';

export function CameraDeniedIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Path
        d="M66 58h16l7-11c1-2 4-4 7-4h28c3 0 6 2 7 4l7 11h16c7 0 12 5 12 12v52c0 7-5 12-12 12H66c-7 0-12-5-12-12V70c0-7 5-12 12-12z"
        fill="#FFFFFF"
        stroke="#152D5E"
        strokeWidth="3"
      />
      <Circle
        cx="110"
        cy="94"
        r="22"
        fill="#DBEAFE"
        stroke="#2563EB"
        strokeWidth="6"
      />
      <Circle cx="72" cy="74" r="4" fill="#FBBF24" />
      <Path
        d="M150 122v-8a11 11 0 0 1 22 0v8"
        fill="none"
        stroke="#8794A8"
        strokeWidth="5"
      />
      <Rect x="141" y="120" width="40" height="32" rx="8" fill="#FBBF24" />
      <Path
        d="M161 132v8"
        stroke="#152D5E"
        strokeWidth="5"
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
