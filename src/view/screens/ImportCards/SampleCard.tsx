import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import { Card, Rule } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { asTheyAre, pricer } from '../../../shared/ledger/changes/stock/prices';
import {
  canBeBuyIn,
  listOutcomeOf,
  type ImportChoices,
} from '../../../shared/ledger/exchange/stockList/choices';
import { costsOfAdditions } from '../../../shared/ledger/exchange/stockList/costs';
import type { ListMatch } from '../../../shared/ledger/exchange/stockList/match';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { cardDetails, gradeText, priceText } from '../../elements/records/cardText';

const SHOWN = 3;

/** A cost that does not divide into whole cents is given for the copies together. */
function costText(cents: number | undefined, copies: number, money: MoneyText): string {
  if (cents === undefined) return 'cost unknown';
  return cents % copies === 0
    ? `Buy ${money.show(cents / copies)}`
    : `Buy ${money.show(cents)} for all`;
}

/** The first new cards, as they will be stored. */
export function SampleCard({ match, choices }: { match: ListMatch; choices: ImportChoices }) {
  const money = useMoney();
  const outcome = listOutcomeOf(match, choices);
  const inBuyIn = !!choices.buyIn && canBeBuyIn(match, choices);
  const { costRule, priceRule = asTheyAre } = choices;
  const costOf = useMemo(
    () => costsOfAdditions(outcome, costRule, inBuyIn),
    [outcome, costRule, inBuyIn],
  );
  const stickerOf = pricer(priceRule);
  if (outcome.additions.length === 0) return null;
  return (
    <Card title="The first new cards">
      {outcome.additions.slice(0, SHOWN).map(({ card, batch, sellCents }, index) => {
        return (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            <View accessible style={flow.columns}>
              <View style={flow.fill}>
                <Txt type="strong">
                  {batch.quantity} × {card.name}
                </Txt>
                <Txt type="small" shade="inkSoft">
                  {[gradeText(card), cardDetails(card)].filter(Boolean).join(' · ')}
                </Txt>
              </View>
              <View>
                <Txt type="strong" align="right">
                  {priceText(stickerOf(sellCents), money)}
                </Txt>
                <Txt type="small" shade="inkSoft" align="right">
                  {card.owner ? 'Consigned' : costText(costOf(index), batch.quantity, money)}
                </Txt>
              </View>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}
