import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { typeScale } from '../../../design-system/tokens/type';
import type { DayKey } from '../../../shared/utils/dates/days';
import { bandsOver, type Band, type Span } from '../../../shared/utils/dates/monthGrid';

/** A run of days that has a name, such as a show. */
export type NamedSpan = Span & { id: string; name: string };

const MAX_NAME_SCALE = 1.4;
/** Where more overlap, the others are named only on their days. */
const MOST_LANES = 3;

export const bandsOf = (days: (DayKey | null)[], spans: readonly NamedSpan[]) =>
  bandsOver(days, spans).filter(band => band.lane < MOST_LANES);

const laneHeight = (textScale: number) =>
  typeScale.caption.line * Math.min(textScale, MAX_NAME_SCALE) + 2;

/** The height that the bands' names take above a row's days. */
export const namesHeight = (bands: readonly Band<NamedSpan>[], textScale: number) =>
  Math.max(0, ...bands.map(band => band.lane + 1)) * laneHeight(textScale);

const across = (columns: number) => `${(100 * columns) / 7}%` as const;

/** A name may be longer than its band, so it reaches towards the middle of the row, up to halfway to the next. */
function roomForName({ first, last, lane }: Band<NamedSpan>, bands: readonly Band<NamedSpan>[]) {
  const others = bands.filter(band => band.lane === lane);
  if (first + last > 6) {
    const edges = others.flatMap(band => (band.last < first ? (band.last + 1 + first) / 2 : []));
    return {
      left: across(Math.max(0, ...edges)),
      right: across(6 - last),
      textAlign: 'right',
    } as const;
  }
  const edges = others.flatMap(band => (band.first > last ? (last + 1 + band.first) / 2 : []));
  return { left: across(first), right: across(7 - Math.min(7, ...edges)) };
}

interface Props {
  days: (DayKey | null)[];
  bands: Band<NamedSpan>[];
  cell: (dayKey: DayKey, column: number) => ReactNode;
}

/** Seven days. A band wraps the days of a span under its name, and is open where it runs on. */
export function WeekRow({ days, bands, cell }: Props) {
  const { goldBand, goldRim } = usePalette();
  const { textScale } = useLayout();
  const top = namesHeight(bands, textScale);
  return (
    <View style={[styles.week, { paddingTop: top }]}>
      {bands.map(band => {
        const { span, first, last, lane } = band;
        return (
          <View key={span.id} aria-hidden testID="show-band" style={StyleSheet.absoluteFill}>
            <Txt
              type="caption"
              shade="goldInk"
              numberOfLines={1}
              maxScale={MAX_NAME_SCALE}
              style={[styles.name, { top: lane * laneHeight(textScale) }, roomForName(band, bands)]}
            >
              {span.name}
            </Txt>
            <View
              style={[
                styles.band,
                { top, left: across(first), right: across(6 - last) },
                { backgroundColor: goldBand, borderColor: goldRim },
                days[first] === span.from && styles.begins,
                days[last] === span.to && styles.ends,
              ]}
            />
          </View>
        );
      })}
      {days.map((dayKey, at) => (dayKey ? cell(dayKey, at) : <View key={at} style={flow.fill} />))}
    </View>
  );
}

const round = corners.small;

const styles = StyleSheet.create({
  week: { flexGrow: 1, flexDirection: 'row' },
  name: { position: 'absolute', paddingTop: 1, paddingHorizontal: 3 },
  band: { position: 'absolute', bottom: 0, borderTopWidth: 1, borderBottomWidth: 1 },
  begins: { borderLeftWidth: 1, borderTopLeftRadius: round, borderBottomLeftRadius: round },
  ends: { borderRightWidth: 1, borderTopRightRadius: round, borderBottomRightRadius: round },
});
