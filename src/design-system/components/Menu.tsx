import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import type { Tone } from '../tokens/colors';
import { space } from '../tokens/space';
import { Badge, type Flag } from './Badge';
import { Card, Rule } from './Card';
import { Icon, IconDisc, type Glyph } from './Icon';
import { Touch } from './Touch';
import { Heading, Txt } from './Txt';

export function GroupTitle({ children }: { children: string }) {
  return (
    <Heading type="overline" shade="inkSoft" style={styles.title}>
      {children}
    </Heading>
  );
}

/** Rows in one card, with rules between them, under a small title. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={flow.tight}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface Props {
  label: string;
  detail?: string;
  glyph: Glyph;
  tone?: Tone;
  flag?: Flag;
  /** Shown in the place of the icon. */
  leading?: ReactNode;
  /** Shown before the chevron. It holds no text. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuLink(props: Props) {
  const { label, detail, glyph, tone = 'blue', flag, leading, trailing, onPress } = props;

  return (
    <Touch
      label={[label, detail, flag?.text].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.link}
    >
      {leading ?? <IconDisc glyph={glyph} tone={tone} size={32} />}
      <View style={flow.fill}>
        <Txt type="strong">{label}</Txt>
        {!!detail && (
          <Txt type="small" shade="inkSoft">
            {detail}
          </Txt>
        )}
      </View>
      {flag && <Badge {...flag} />}
      {trailing}
      <Icon glyph={ChevronRight} shade="inkSoft" size={16} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', paddingHorizontal: space.xs },
  group: { padding: 0, gap: 0 },
  link: { ...flow.row, gap: space.md, paddingVertical: 13, paddingHorizontal: space.lg },
});
