import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from './IllustrationFrame';

export function EmptyHistoryIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Rect
        x="66"
        y="34"
        width="88"
        height="116"
        rx="12"
        fill="#FFFFFF"
        stroke="#152D5E"
        strokeWidth="3"
      />
      <Rect x="90" y="25" width="40" height="18" rx="7" fill="#2563EB" />
      <G fill="#DBEAFE">
        <Circle cx="85" cy="68" r="6" />
        <Rect x="97" y="64" width="42" height="8" rx="4" />
        <Circle cx="85" cy="92" r="6" />
        <Rect x="97" y="88" width="34" height="8" rx="4" />
        <Circle cx="85" cy="116" r="6" />
        <Rect x="97" y="112" width="24" height="8" rx="4" />
      </G>
      <Circle
        cx="154"
        cy="132"
        r="24"
        fill="#FFFFFF"
        stroke="#2563EB"
        strokeWidth="5"
      />
      <Path
        d="M154 120v13l8 6"
        fill="none"
        stroke="#152D5E"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </IllustrationFrame>
  );
}
