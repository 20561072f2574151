import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';

const WIDTH = 390;
const HEIGHT = 230;
const SKY_HEIGHT = 70;

function Sky(): ReactElement {
  return (
    <G>
      <Circle cx="296" cy="58" r="26" fill="#FDBA74" />
      <Circle cx="296" cy="58" r="40" fill="#FDBA74" opacity={0.18} />
      <G fill="#6C9BF5" opacity={0.28}>
        <Rect x="40" y="46" width="64" height="12" rx="6" />
        <Rect x="66" y="62" width="56" height="10" rx="5" />
      </G>
    </G>
  );
}

/** As wide as its parent. A short screen omits the sky. */
export function WelcomeIllustration(): ReactElement {
  const hasSky = !useIsCompactHeight();
  const top = hasSky ? 0 : SKY_HEIGHT;

  return (
    <View
      aria-hidden
      style={[styles.canvas, { aspectRatio: WIDTH / (HEIGHT - top) }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${top} ${WIDTH} ${HEIGHT - top}`}
      >
        {hasSky && <Sky />}
        <Path
          d="M70 196c56-26 96-70 120-122h34c24 52 64 96 120 122z"
          fill="#6C9BF5"
          opacity={0.45}
        />
        <Path
          d="M190 74h34c5 11 11 22 18 32l-13-4-9 11-12-12-13 12-9-11-14 4c7-10 13-21 18-32z"
          fill="#FFFFFF"
        />
        <G fill="#6C9BF5" opacity={0.28}>
          <Path d="M0 196v-58h22v-18h26v32h12v-54h28v70h14v28z" />
          <Path d="M296 196v-40h16v-34h26v22h10v-42h24v50h18v44z" />
        </G>
        <G fill="#34D399">
          <Rect x="44" y="146" width="24" height="40" rx="12" />
          <Rect x="322" y="152" width="22" height="34" rx="11" />
        </G>
        <Path
          d="M56 170v26M333 172v24"
          stroke="#0F766E"
          strokeWidth="3"
          strokeLinecap="round"
        />
        <Rect y="196" width="390" height="26" fill="#6C9BF5" opacity={0.3} />
        <Path
          d="M8 213h390"
          stroke="#FFFFFF"
          strokeWidth="3"
          strokeDasharray="26 22"
          strokeLinecap="round"
        />
        <Ellipse
          cx="196"
          cy="205"
          rx="86"
          ry="5"
          fill="#152D5E"
          opacity={0.2}
        />
        <Path
          d="M126 124h106c7 0 12 3 15 9l13 24 9 4c5 2 7 6 7 11v14c0 4-3 7-7 7H122c-4 0-7-3-7-7v-51c0-6 5-11 11-11z"
          fill="#FFFFFF"
          stroke="#152D5E"
          strokeWidth="3"
        />
        <Rect x="125" y="133" width="36" height="23" rx="4" fill="#152D5E" />
        <Rect x="167" y="133" width="36" height="23" rx="4" fill="#152D5E" />
        <Path
          d="M213 133h18c3 0 6 2 8 5l10 18h-36a4 4 0 0 1-4-4v-15a4 4 0 0 1 4-4z"
          fill="#152D5E"
        />
        <Path d="M117 169h140" stroke="#2563EB" strokeWidth="6" />
        <Rect x="263" y="166" width="11" height="7" rx="3" fill="#FBBF24" />
        <G fill="#E2E8F0" stroke="#0F172A" strokeWidth="8">
          <Circle cx="147" cy="192" r="10" />
          <Circle cx="243" cy="192" r="10" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%' },
});
