import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from './IllustrationFrame';

export function ErrorIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Path d="M103 38h14l31 96H72z" fill="#FBBF24" />
      <Path d="M94 66h32l6 18H88zM82 102h56l5 16H77z" fill="#FFFFFF" />
      <Path
        d="M103 38h14l31 96H72z"
        fill="none"
        stroke="#152D5E"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Rect
        x="58"
        y="132"
        width="104"
        height="14"
        rx="6"
        fill="#2563EB"
        stroke="#152D5E"
        strokeWidth="3"
      />
    </IllustrationFrame>
  );
}
