import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Notice } from '../../../design-system/components/Notice';
import { Toggle } from '../../../design-system/components/Toggle';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useAppNavigation } from '../../../navigation/routes';
import {
  intentOf,
  listOutcomeOf,
  priceChanges,
  type ImportChoices,
} from '../../../shared/ledger/exchange/stockList/choices';
import type { Intent, ListMatch } from '../../../shared/ledger/exchange/stockList/match';
import type { ListOutcome } from '../../../shared/ledger/exchange/stockList/outcome';
import type { ImportValues } from '../../../shared/ledger/stockForms/importForm';
import { figureOf, many } from '../../elements/records/countText';
import { useInstantText } from '../Sync/useInstantText';

function labelsFor({ shared, owner }: ListMatch): Record<Intent, string> {
  if (shared?.elsewhere) return { purchase: 'Someone else’s', update: 'From my own other device' };
  return owner
    ? { purchase: `New cards from ${owner}`, update: `An update of ${owner}’s cards` }
    : { purchase: 'New cards that I bought', update: 'An update of my stock' };
}

const adds = ({ fresh }: ListOutcome) =>
  fresh.copies > 0 ? `Adds ${many(fresh.copies, 'card')}` : 'Adds no card';

function resultOf(match: ListMatch, intent: Intent, choices: ImportChoices): string {
  const outcome = listOutcomeOf(match, { ...choices, intent });
  if (intent === 'purchase') {
    const alike = match.shared ? 0 : match.update.heldCopies - outcome.heldCopies;
    return alike > 0
      ? `${adds(outcome)}, ${figureOf(alike)} of them like cards that you have.`
      : `${adds(outcome)}.`;
  }
  if (match.shared?.elsewhere) {
    return match.shared.allHere
      ? 'Its cards are here, so only its edits are applied.'
      : 'Adds no card. Sync brings them, with their sales and costs.';
  }
  if (outcome.heldCopies === 0) {
    return `${adds(outcome)}. Another phone’s list of the same stock will not double them.`;
  }
  const prices = priceChanges(outcome, choices.priceRule).length;
  const changes = prices > 0 ? `, and changes ${many(prices, 'price')}` : '';
  return `${adds(outcome)}${changes}. ${figureOf(outcome.heldCopies)} already here.`;
}

function Answer(props: { label: string; result: string; chosen: boolean; onPress: () => void }) {
  const { label, result, chosen, onPress } = props;
  const { fill, control, controlLine } = usePalette();
  const colors = {
    backgroundColor: chosen ? fill : control,
    borderColor: chosen ? fill : controlLine,
  };
  return (
    <Touch
      role="radio"
      label={`${label}. ${result}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.answer, colors]}
    >
      <Txt type="strong" shade={chosen ? 'onFill' : 'ink'}>
        {label}
      </Txt>
      <Txt type="small" shade={chosen ? 'onFill' : 'inkSoft'}>
        {result}
      </Txt>
    </Touch>
  );
}

interface Props {
  match: ListMatch;
  choices: ImportChoices;
  onChange: (values: Partial<ImportValues>) => void;
  /** The fields that say whose its cards are. */
  children: ReactNode;
}

/** What the list is, with what each answer would do. */
export function IntentCard({ match, choices, onChange, children }: Props) {
  const navigation = useAppNavigation();
  const instantText = useInstantText();
  const { shared, repeated } = match;
  const elsewhere = !!shared?.elsewhere;
  const intent = intentOf(match, choices);
  const title = elsewhere
    ? 'Whose list is this?'
    : shared
      ? 'What are the added rows?'
      : 'What is this list?';
  if (!elsewhere && !repeated && match.purchase.fresh.copies === 0) return null;
  return (
    <Card title={title}>
      {elsewhere && <Txt shade="inkSoft">It was shared from this app, on another device.</Txt>}
      <View role="radiogroup" aria-label={title} style={flow.tight}>
        {(['purchase', 'update'] as const).map(each => (
          <Answer
            key={each}
            label={labelsFor(match)[each]}
            result={resultOf(match, each, choices)}
            chosen={intent === each}
            onPress={() => onChange({ intent: each })}
          />
        ))}
      </View>
      {elsewhere && intent === 'update' && (
        <Notice
          message={
            shared.allHere
              ? 'Sync first, if the other device has sales that this one lacks.'
              : 'Export on that device, and import its file here. Then import this list, if you have edited it.'
          }
        >
          <Button label="Sync" size="small" onPress={() => navigation.navigate('Sync')} />
        </Notice>
      )}
      {repeated && intent === 'purchase' && (
        <>
          <Txt shade="inkSoft">This same list was imported on {instantText(repeated.at)}.</Txt>
          <Toggle
            label={match.owner ? 'It has all come in again' : 'I bought it all again'}
            value={!!choices.again}
            onChange={again => onChange({ again })}
          />
        </>
      )}
      {!(elsewhere && intent === 'update') && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    borderWidth: sizes.border,
  },
});
