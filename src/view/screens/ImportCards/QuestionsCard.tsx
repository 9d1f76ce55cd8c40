import { Fragment } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { Choices } from '../../../design-system/components/Choices';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import type { DateOrder } from '../../../shared/ledger/exchange/stockList/reading/cells/dates';
import { roleLabels, type Role } from '../../../shared/ledger/exchange/stockList/reading/layouts';
import type { Doubt, Question } from '../../../shared/ledger/exchange/stockList/reading/questions';
import {
  awaitsAnswer,
  type ListReading,
} from '../../../shared/ledger/exchange/stockList/reading/readCards';
import {
  columnTitle,
  withRole,
  type StockList,
} from '../../../shared/ledger/exchange/stockList/reading/stockList';
import { UNUSED } from './ColumnsCard';

const EXAMPLES = 3;
/** The rest come into sight as these are answered. */
const MOST_SHOWN = 4;

const dateOrders = [
  { value: 'monthFirst', label: 'Month first' },
  { value: 'dayFirst', label: 'Day first' },
] as const;

/** What follows a column's title. `count` is the title of the quantity, if the list has one. */
const prompts: Record<Doubt, (count: string | undefined) => string> = {
  whole: () => 'may be a count or an amount. What does it hold?',
  money: () => 'looks like money. What does it hold?',
  grade: () => 'looks like a grade. What does it hold?',
  condition: () => 'may be the condition. A word that is no grade leaves a card NM.',
  finish: () => 'may tell printings apart. Is it part of the variant?',
  sold: () => 'may mark the cards that are sold, which would be left out.',
  ticks: () => 'marks some of the cards. What does the mark mean?',
  copies: count =>
    count
      ? `counts copies. Are they among those in “${count}”, or beside them?`
      : 'counts copies. Are they in stock?',
  soldCopies: count =>
    `counts sales. Do they still have to come off ${count ? `“${count}”` : 'the count'}?`,
  soldOrCount: () => 'may mark whole rows as sold, or count the copies that were.',
};

/** The answers that are worded for their question. */
const answers: Partial<Record<Doubt, Partial<Record<Role | 'none', string>>>> = {
  copies: { addedQuantity: 'Beside the count' },
  soldCopies: { soldQuantity: 'Take them off', none: 'Already taken off' },
};

interface Props {
  list: StockList;
  onChange: (list: StockList) => void;
}

function ColumnQuestion({ list, question, onChange }: Props & { question: Question }) {
  const { column, doubt } = question;
  const title = columnTitle(list, column);
  const counted = list.roles.indexOf('quantity');
  const count = counted >= 0 && counted !== column ? columnTitle(list, counted) : undefined;
  const worded = doubt === 'copies' && !count ? undefined : answers[doubt];
  const labelOf = (role: Role | 'none') =>
    worded?.[role] ?? (role === 'none' ? UNUSED : roleLabels[role]);
  const examples = [...(list.columns[column]?.sample.keys() ?? [])].slice(0, EXAMPLES);
  return (
    <>
      <View accessible style={flow.tight}>
        <Txt type="strong">
          “{title}” {prompts[doubt](count)}
        </Txt>
        <Txt type="small" shade="inkSoft" numberOfLines={2}>
          For example: {examples.join(' · ')}
        </Txt>
      </View>
      <Choices<Role | 'none' | ''>
        label={title}
        look="pills"
        choices={[...question.roles, 'none' as const].map(value => ({
          value,
          label: labelOf(value),
        }))}
        value=""
        onChange={role =>
          onChange(withRole(list, column, role === 'none' ? undefined : role || undefined))
        }
      />
    </>
  );
}

/** The order of a list's dates, where it cannot be told or the seller has said it. */
export function DateOrderChoice({ list, onChange }: Props) {
  return (
    <Choices<DateOrder | ''>
      label="Dates"
      choices={dateOrders}
      value={list.dateOrder ?? ''}
      onChange={order => onChange({ ...list, dateOrder: order || undefined })}
    />
  );
}

/** What the app will not guess. Apply waits until none of it is left. */
export function QuestionsCard({ list, reading, onChange }: Props & { reading: ListReading }) {
  if (!list.roles.includes('name') || !awaitsAnswer(reading)) return null;
  const { questions, doubtfulDate, foreign } = reading;
  const unused = questions.filter(({ column }) => !list.roles[column]);
  const withoutThose = () =>
    unused.reduce((last, { column }) => withRole(last, column, undefined), list);
  return (
    <Card title="Before you apply">
      {questions.slice(0, MOST_SHOWN).map((question, at) => (
        <Fragment key={question.column}>
          {at > 0 && <Rule />}
          <ColumnQuestion list={list} question={question} onChange={onChange} />
        </Fragment>
      ))}
      {questions.length > MOST_SHOWN && (
        <Txt type="small" shade="inkSoft">
          Still to come:{' '}
          {questions
            .slice(MOST_SHOWN)
            .map(({ column }) => columnTitle(list, column))
            .join(', ')}
        </Txt>
      )}
      {unused.length > 1 && unused.length === questions.length && (
        <Button
          label="Use none of these"
          variant="text"
          size="small"
          onPress={() => onChange(withoutThose())}
        />
      )}
      {foreign && (
        <Notice tone="warning" message={`“${foreign.text}”: ${foreign.reason}.`}>
          <Button
            label="Import without amounts"
            size="small"
            onPress={() => onChange({ ...list, withoutForeign: true })}
          />
        </Notice>
      )}
      {doubtfulDate !== undefined && (
        <>
          <Notice tone="warning" message={`“${doubtfulDate}” could be read two ways.`} />
          <DateOrderChoice list={list} onChange={onChange} />
        </>
      )}
    </Card>
  );
}
