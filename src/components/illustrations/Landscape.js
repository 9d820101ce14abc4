import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';
import { createSeededRandom } from '../../utils/random';
import { createStarsPath, SCENE_HEIGHT, SCENE_WIDTH } from './scenePaths';
import { SCENES } from './scenes';

const SKY_STOP_OFFSETS = [0, 0.32, 0.54];
const TENT_BASE_Y = 240;

/** A lit tent at dusk that covers its parent. `scene` is a location type; `seed` varies the drawing. */
function Landscape({ scene, seed = scene }) {
  const id = useId();
  const { skyColors, sunY, createLayers } = SCENES[scene];
  const getRandom = createSeededRandom(seed);
  const sunX = getRandom(130, 260);
  const tentX = getRandom(168, 212);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          {skyColors.map((color, index) => (
            <Stop key={color} offset={SKY_STOP_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor="#FFD57A" stopOpacity={0.6} />
          <Stop offset={0.5} stopColor="#FFD57A" stopOpacity={0.2} />
          <Stop offset={1} stopColor="#FFD57A" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${id}sky)`} />
      <Path d={createStarsPath(getRandom)} fill="#FFFFFF" fillOpacity={0.7} />
      <Circle cx={sunX} cy={sunY} r={58} fill={`url(#${id}glow)`} />
      <Circle cx={sunX} cy={sunY} r={18} fill="#FDEBC6" />
      {createLayers(getRandom, sunX).map(({ path, fill, opacity }, index) => (
        <Path key={index} d={path} fill={fill} fillOpacity={opacity} />
      ))}
      <G transform={`translate(${tentX} ${TENT_BASE_Y})`}>
        <Circle cy={-16} r={82} fill={`url(#${id}glow)`} />
        <Path d="M-10 -43L22 -40L48 -3L19 0Z" fill="#C9983A" />
        <Path d="M-39 0L-10 -43L19 0Z" fill="#F6D477" />
        <Path d="M-19 0L-10 -27L-1 0Z" fill="#5C3A10" />
        <Path
          d="M-10 -43L-56 1M22 -40L62 -2"
          stroke="#F6D477"
          strokeOpacity={0.45}
          strokeWidth={0.7}
        />
      </G>
    </Svg>
  );
}

export default memo(Landscape);
