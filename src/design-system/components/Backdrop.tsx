import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useLayout } from '../layout';
import { useScheme } from '../palette';
import { glows } from '../tokens/colors';

export function Backdrop() {
  const { width, height } = useLayout();
  const id = useId().replace(/\W/g, '');
  const pair = glows[useScheme()];
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        {pair.map(({ color, opacity }, index) => (
          <RadialGradient key={color} id={id + index}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Circle cx={width * 0.1} cy={height * 0.08} r={width * 0.6} fill={`url(#${id}0)`} />
      <Circle cx={width * 0.95} cy={height * 0.55} r={width * 0.6} fill={`url(#${id}1)`} />
    </Svg>
  );
}
