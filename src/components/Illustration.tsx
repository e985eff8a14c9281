import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Palette } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const HIGHLIGHT = '#FFF4EC';
const SHADE = '#B8420B';

function drawCone({ accent, muted }: Palette): ReactElement {
  return (
    <G>
      <Path d="M74 24a6 6 0 0 1 12 0l22 78H52Z" fill={accent} />
      <Path d="M82 18.5a6 6 0 0 1 4 5.5l22 78H94Z" fill={SHADE} opacity={0.45} />
      <Path d="M68.4 44h23.2l3.9 14h-31ZM60.5 72h39l3.9 14H56.6Z" fill={HIGHLIGHT} />
      <Rect x={42} y={100} width={76} height={10} rx={4} fill={muted} />
    </G>
  );
}

function drawHardHat({ accent }: Palette): ReactElement {
  return (
    <G>
      <Path d="M38 92c0-27 17-46 42-46s42 19 42 46Z" fill={accent} />
      <Path d="M98 50c15 7 24 22 24 42h-16c0-17-2-31-8-42Z" fill={SHADE} opacity={0.45} />
      <Rect x={70} y={38} width={20} height={42} rx={7} fill={HIGHLIGHT} />
      <Path d="M56 64v14M104 64v14" stroke={SHADE} strokeWidth={4} strokeLinecap="round" />
      <Rect x={28} y={88} width={104} height={14} rx={7} fill={SHADE} />
      <Rect x={28} y={86} width={104} height={11} rx={5.5} fill={accent} />
    </G>
  );
}

function drawBridge({ accent, muted, info }: Palette): ReactElement {
  return (
    <G fill="none" strokeLinecap="round">
      <Path d="M50 56v26M65 46v36M80 43v39M95 46v36M110 56v26" stroke={muted} strokeWidth={2.5} />
      <Path d="M32 82c18-53 78-53 96 0" stroke={accent} strokeWidth={8} />
      <Path d="M42 88v20M118 88v20" stroke={SHADE} strokeWidth={10} />
      <Path d="M22 85h116" stroke={muted} strokeWidth={9} />
      <Path d="M58 103q5.5-5 11 0t11 0 11 0 11 0" stroke={info} strokeWidth={3} />
    </G>
  );
}

function drawRoad({ accent, muted }: Palette): ReactElement {
  return (
    <G>
      <Path d="M66 52h28l34 58H32Z" fill={muted} />
      <Path d="M80 68v6M80 82v8M80 98v8" stroke={HIGHLIGHT} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M80 14c-10 0-17 7.5-17 16.5C63 42 74 53 80 59c6-6 17-17 17-28.5C97 21.5 90 14 80 14Z"
        fill={accent}
      />
      <Circle cx={80} cy={31} r={6.5} fill={HIGHLIGHT} />
    </G>
  );
}

function drawCamera({ accent, muted }: Palette): ReactElement {
  return (
    <G>
      <Path d="M60 46l6-11a5 5 0 0 1 4-2h20a5 5 0 0 1 4 2l6 11Z" fill={SHADE} />
      <Rect x={34} y={44} width={92} height={62} rx={13} fill={accent} />
      <Circle cx={80} cy={75} r={22} fill={HIGHLIGHT} />
      <Circle cx={80} cy={75} r={15} fill={muted} />
      <Circle cx={75} cy={70} r={4} fill={HIGHLIGHT} />
      <Circle cx={113} cy={57} r={4} fill={HIGHLIGHT} />
    </G>
  );
}

const drawings = {
  cone: drawCone,
  hardHat: drawHardHat,
  bridge: drawBridge,
  road: drawRoad,
  camera: drawCamera,
};

export type IllustrationName = keyof typeof drawings;

export function Illustration({ name, width = 160 }: { name: IllustrationName; width?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={60} fill={colors.accent} opacity={0.1} />
      <Ellipse cx={80} cy={111} rx={62} ry={5} fill={colors.border} />
      <Path
        d="M16 36h12M22 30v12M136 24h8M140 20v8"
        stroke={colors.border}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {drawings[name](colors)}
    </Svg>
  );
}
