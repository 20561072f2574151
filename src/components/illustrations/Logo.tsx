import { type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#2563EB" />
          <Stop offset="1" stopColor="#152D5E" />
        </LinearGradient>
      </Defs>
      <Rect width="120" height="120" rx="28" fill={`url(#${gradientId})`} />
      <Rect
        x="33"
        y="26"
        width="44"
        height="66"
        rx="22"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="12"
      />
      <Circle
        cx="80"
        cy="82"
        r="21"
        fill="#5EEAD4"
        stroke="#1A3E8B"
        strokeWidth="4"
      />
      <Path
        d="M71 82.5l6.5 6.5L89 76"
        fill="none"
        stroke="#152D5E"
        strokeWidth="5.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
