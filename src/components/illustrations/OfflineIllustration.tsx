import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { IllustrationFrame } from './IllustrationFrame';

export function OfflineIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Path
        d="M74 124a25 25 0 0 1-3-50 37 37 0 0 1 71-6 28 28 0 0 1 4 56z"
        fill="#FFFFFF"
        stroke="#152D5E"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Rect x="82" y="96" width="9" height="12" rx="3" fill="#2563EB" />
      <G fill="#DBEAFE">
        <Rect x="96" y="88" width="9" height="20" rx="3" />
        <Rect x="110" y="79" width="9" height="29" rx="3" />
        <Rect x="124" y="70" width="9" height="38" rx="3" />
      </G>
      <Circle cx="158" cy="128" r="21" fill="#FBBF24" />
      <Path
        d="M151 121l14 14M165 121l-14 14"
        stroke="#152D5E"
        strokeWidth="5"
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
