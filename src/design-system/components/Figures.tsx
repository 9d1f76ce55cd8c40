import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import type { Shade } from '../tokens/colors';
import { space } from '../tokens/space';
import { Hero, Rule } from './Card';
import { Txt } from './Txt';

interface FigureProps {
  label: string;
  value: string;
  /** Goes on the value. */
  testID?: string;
}

/** What a screen reader takes as one thing: "Revenue: $45.00". */
export function Spoken({ label, value, children }: FigureProps & { children: ReactNode }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={flow.shrink}>
      {children}
    </View>
  );
}

/** A label over its value, on a `Hero`. */
export function HeroFigure({ label, value, main, testID }: FigureProps & { main?: boolean }) {
  return (
    <View>
      <Txt type="label" shade="onHeroSoft">
        {label}
      </Txt>
      <Txt type={main ? 'metric' : 'amount'} shade="onHero" maxScale={1.4} testID={testID}>
        {value}
      </Txt>
    </View>
  );
}

/** A hero's least figures, in one quiet line. */
export function HeroAside({ figures }: { figures: readonly FigureProps[] }) {
  if (figures.length === 0) return null;
  return (
    <View style={styles.aside}>
      {figures.map(({ label, value }) => (
        <Spoken key={label} label={label} value={value}>
          <Txt type="small" shade="onHeroSoft">
            {label}{' '}
            <Txt type="small" shade="onHero">
              {value}
            </Txt>
          </Txt>
        </Spoken>
      ))}
    </View>
  );
}

interface SummaryProps {
  headline: ReactNode;
  /** Text, or a link of its own. */
  note?: ReactNode;
  /** The lesser figures. */
  children: ReactNode;
}

/** A headline figure, a row of lesser ones, and a note on them. */
export function HeroSummary({ headline, note, children }: SummaryProps) {
  return (
    <Hero>
      {headline}
      <Rule onHero />
      <View style={styles.lesser}>
        {Children.toArray(children).map((figure, at) => (
          <View key={at} style={styles.lesserFigure}>
            {figure}
          </View>
        ))}
      </View>
      {typeof note === 'string' ? (
        <Txt type="small" shade="onHeroSoft">
          {note}
        </Txt>
      ) : (
        note
      )}
    </Hero>
  );
}

interface LineProps extends FigureProps {
  /** The line that the ones above add up to. */
  total?: boolean;
  shade?: Shade;
  note?: string | null;
}

/** One line of a summary: a label, and its value on the right. */
export function FigureLine({ label, value, total, shade, note, testID }: LineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, note].filter(Boolean).join('. ')}
    >
      <View style={styles.line}>
        <Txt type={total ? 'action' : 'body'} shade={total ? 'ink' : 'inkSoft'} style={styles.part}>
          {label}
        </Txt>
        <Txt
          type={total ? 'amount' : 'strong'}
          shade={shade ?? (total ? 'link' : 'ink')}
          align="right"
          style={[styles.part, styles.value]}
          testID={testID}
        >
          {value}
        </Txt>
      </View>
      {!!note && (
        <Txt type="small" shade="inkSoft">
          {note}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lesser: { ...flow.wrap, columnGap: space.lg },
  aside: { ...flow.wrap, columnGap: space.md, rowGap: 0 },
  lesserFigure: { flexGrow: 1, flexShrink: 1 },
  line: { ...flow.wrap, alignItems: 'baseline', columnGap: space.md, rowGap: 0 },
  part: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
});
