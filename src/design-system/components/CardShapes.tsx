import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../palette';

/** A trading card is 63 by 88 mm. */
export const cardSize = { width: 34, height: 48, borderRadius: 5 };

/** The app's icon: three cards, fanned. */
export function ShopMark() {
  const { fill, gold, onGold, raised } = usePalette();
  const back = { x: 14, y: 9, width: 16, height: 24, rx: 2.5, fill };
  return (
    <Svg aria-hidden viewBox="0 0 44 40" width={44} height={40}>
      <Rect {...back} transform="rotate(-21 22 42)" />
      <Rect {...back} transform="rotate(21 22 42)" />
      <Rect
        x={12}
        y={5}
        width={20}
        height={29}
        rx={3}
        fill={gold}
        stroke={raised}
        strokeWidth={1.5}
      />
      <Path d="M15 8h14v15H15zM15 25.5h14v1.7H15zM15 29h9v1.7h-9z" fill={onGold} />
      <Path d="M22 10q.8 4.7 5 5.5q-4.2.8-5 5.5q-.8-4.7-5-5.5q4.2-.8 5-5.5z" fill={gold} />
    </Svg>
  );
}
