import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from './IllustrationFrame';

export function EmptyRequestsIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Path
        d="M62 44h88c8 0 14 6 14 14v52c0 8-6 14-14 14H98l-22 19v-19H62c-8 0-14-6-14-14V58c0-8 6-14 14-14z"
        fill="#FFFFFF"
        stroke="#152D5E"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Rect x="66" y="62" width="46" height="9" rx="4.5" fill="#2563EB" />
      <Rect x="66" y="80" width="78" height="8" rx="4" fill="#DBEAFE" />
      <Rect x="66" y="97" width="54" height="8" rx="4" fill="#DBEAFE" />
      <Circle cx="158" cy="126" r="25" fill="#2563EB" />
      <Path d="M156 112a14 14 0 1 0 16 17 12 12 0 0 1-16-17z" fill="#FBBF24" />
      <Circle cx="168" cy="117" r="2.5" fill="#FFFFFF" />
    </IllustrationFrame>
  );
}
