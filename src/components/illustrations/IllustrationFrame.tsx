import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';

interface Props {
  children: ReactNode;
}

/** The 220 × 180 canvas and backdrop that the empty-state illustrations share. */
export function IllustrationFrame({ children }: Props): ReactElement {
  const scale = useIsCompactHeight() ? 0.6 : 1;
  return (
    <Svg width={220 * scale} height={180 * scale} viewBox="0 0 220 180">
      <G fill="#6C9BF5">
        <Circle cx="110" cy="90" r="80" opacity={0.16} />
        <Rect x="10" y="112" width="34" height="9" rx="4.5" opacity={0.3} />
        <Rect x="172" y="40" width="36" height="9" rx="4.5" opacity={0.3} />
      </G>
      {children}
    </Svg>
  );
}
