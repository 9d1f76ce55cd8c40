import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../design-system/components/Button';
import { FieldMessage } from '../../../../design-system/components/Field';
import { KeptInSight } from '../../../../design-system/components/FormScroll';
import { Icon } from '../../../../design-system/components/Icon';
import { Stepper } from '../../../../design-system/components/Stepper';
import { Touch } from '../../../../design-system/components/Touch';
import { Txt } from '../../../../design-system/components/Txt';
import { flow, useLayout } from '../../../../design-system/layout';
import { usePalette } from '../../../../design-system/palette';
import { corners } from '../../../../design-system/tokens/corners';
import { space } from '../../../../design-system/tokens/space';
import { useMoney } from '../../../../hooks/useLedger';
import { useProfitHidden } from '../../../../hooks/useProfitHidden';
import type { FormLine, Side } from '../../../../shared/ledger/entry/state';
import { useAppSelector } from '../../../../shared/redux/hooks';
import { selectLedger } from '../../../../shared/redux/ledger/selectors';
import { typedCents, typedCount } from '../../../../shared/utils/typedText';
import { maxLengths } from '../../../elements/forms/formRules';
import { CardPicture } from '../../../elements/photos/CardPicture';
import { cardDetails, gradeText } from '../../../elements/records/cardText';
import { useProblem, useSteps } from '../sheetStore';
import { LineEditor, LinkOffer } from './LineEditor';

/** With less room than this for the name, the controls go under it. */
const NAME_WIDTH = 96;

/** "Mew", "Unlisted card". */
const lineName = ({ name, units, cost }: FormLine) =>
  name.trim() ||
  (units === 0 && cost !== '' ? 'Other cost' : units > 1 ? 'Unlisted cards' : 'Unlisted card');

interface Props {
  line: FormLine;
  side: Side;
  /** Its copies that a refund has brought back. */
  back?: number;
  /** Its editor is open under it. Absent where it has none. */
  open?: boolean;
  onOpen?: (id: string | undefined) => void;
}

function useDetail({ line, side, back }: Props): string {
  const money = useMoney();
  const item = useAppSelector(state => selectLedger(state).items.get(line.itemId ?? ''));
  const [value, cost] = [line.value, line.cost].map(text => typedCents(money, text));
  const hidden = useProfitHidden();
  return [
    value !== undefined && money.show(value),
    item && gradeText(item),
    item && cardDetails(item),
    side === 'mine' &&
      !line.itemId &&
      (cost === undefined ? 'no cost yet' : !hidden && `cost ${money.show(cost)}`),
    back && (line.units > 1 ? `${back} came back` : 'came back'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One line, with its copies, its value and the way to remove it. */
export const LineRow = memo(function Row(props: Props) {
  const { line, side, open, onOpen } = props;
  const steps = useSteps();
  const { blueTint, well } = usePalette();
  const { textScale } = useLayout();
  const name = lineName(line);
  const detail = useDetail(props);
  const error = useProblem(problems =>
    problems[side]?.id === line.id ? problems[side].message : undefined,
  );
  const setUnits = (units: number) => steps.editLine(side, line.id, { units });
  const about = (
    <>
      <Txt type="strong">{name}</Txt>
      {detail !== '' && (
        <Txt type="small" shade="inkSoft">
          {detail}
        </Txt>
      )}
    </>
  );
  const room = [styles.about, { flexBasis: NAME_WIDTH * textScale }];
  return (
    <KeptInSight whenGrowing={!!open}>
      <View
        role="group"
        aria-label={name}
        style={[styles.row, { backgroundColor: line.itemId ? blueTint : well }]}
      >
        <View style={flow.wrap}>
          {line.itemId !== undefined && <CardPicture itemId={line.itemId} />}
          {onOpen ? (
            <Touch
              label={`Change ${name}, ${detail}`}
              identity={line.id}
              aria-expanded={open}
              onPress={() => onOpen(open ? undefined : line.id)}
              style={[flow.row, room]}
            >
              <View style={flow.fill}>{about}</View>
              <Icon glyph={open ? ChevronUp : ChevronDown} shade="inkSoft" size={16} />
            </Touch>
          ) : (
            <View style={room}>{about}</View>
          )}
          <View style={styles.controls}>
            {(line.units > 0 || line.itemId !== undefined || line.value !== '') && (
              <View style={styles.units}>
                <Stepper
                  label={`Units of ${name}`}
                  value={line.units > 0 ? String(line.units) : ''}
                  maxLength={maxLengths.count}
                  onChangeText={text => setUnits(typedCount(text) ?? 0)}
                  stepLabels={[`One ${name} fewer`, `One ${name} more`]}
                  onStep={by => setUnits(Math.max(1, line.units + by))}
                />
              </View>
            )}
            <IconButton
              label={`Remove ${name}`}
              glyph={X}
              look="bare"
              onPress={() => steps.removeLine(side, line.id)}
            />
          </View>
        </View>
        {open ? (
          <LineEditor line={line} name={name} />
        ) : (
          side === 'mine' && !line.itemId && <LinkOffer line={line} />
        )}
        <FieldMessage error={error} />
      </View>
    </KeptInSight>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, borderRadius: corners.row, padding: 6, paddingLeft: space.md },
  about: { flexGrow: 1, gap: 0 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  units: { width: 136 },
});
