import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useLayout } from '../layout';
import { useScheme } from '../palette';
import { glows } from '../tokens/colors';

/** Phones draw an SVG into a bitmap of its size, for each screen. The glows are smooth, so a small one is stretched. */
const SIDE = 64;

export function Backdrop() {
  const { width, height } = useLayout();
  const id = useId().replace(/\W/g, '');
  const pair = glows[useScheme()];
  const transform = [{ scaleX: width / SIDE }, { scaleY: height / SIDE }];
  return (
    <View aria-hidden style={[styles.corner, { transform }]}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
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
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
