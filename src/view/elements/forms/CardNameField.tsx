import { useState } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useFocusWithin } from '../../../design-system/touch/useFocusWithin';
import { useCatalogNames } from '../../../hooks/useCatalog';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { sameName } from '../../../shared/utils/text';
import { maxLengths } from './formRules';
import { StockSuggestion, SuggestionList, TextSuggestion } from './Suggestion';

const STOCK_SHOWN = 5;

interface Props extends FieldProps {
  value: string;
  /** Takes a suggested name. Without it, none is offered. */
  onPickName?: (name: string) => void;
  /** Every match in stock. The first few are offered before the names, with a way to see all. */
  stock?: { matches: Stock[]; onPick: (stock: Stock) => void; onShowAll: () => void };
}

/** A field for a card's name, with its suggestions below while the seller types. */
export function CardNameField({ onPickName, stock, onChangeText, ...field }: Props) {
  const [focused, watchFocus] = useFocusWithin();
  const [typing, setTyping] = useState(false);
  // An error may ask for one of the matches to be tapped.
  const matches = (focused || field.error ? stock?.matches : undefined) ?? [];
  const shown = matches.slice(0, STOCK_SHOWN);
  // A name that is offered from stock is not offered again, unlinked.
  const names = useCatalogNames(focused && typing && onPickName ? field.value : '').filter(
    name => !shown.some(match => sameName(match.item.name, name)),
  );
  return (
    <View style={flow.tight} {...watchFocus}>
      <Field
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={maxLengths.name}
        {...field}
        onChangeText={text => {
          setTyping(true);
          onChangeText?.(text);
        }}
      />
      {shown.length + names.length > 0 && (
        <SuggestionList label="Suggestions">
          {shown.map(match => (
            <StockSuggestion
              key={match.item.id}
              stock={match}
              onPick={() => stock?.onPick(match)}
            />
          ))}
          {matches.length > shown.length && (
            <TextSuggestion
              link
              text={`Show all ${matches.length}`}
              onPick={() => stock?.onShowAll()}
            />
          )}
          {names.map(name => (
            <TextSuggestion
              key={name}
              text={name}
              onPick={() => {
                setTyping(false);
                onPickName?.(name);
              }}
            />
          ))}
        </SuggestionList>
      )}
    </View>
  );
}
