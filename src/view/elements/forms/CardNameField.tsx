import { useState } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useCatalogNames } from '../../../hooks/useCatalog';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { sameName } from '../../../shared/utils/text';
import { maxLengths } from './formRules';
import { StockSuggestion, SuggestionList, TextSuggestion } from './Suggestion';

interface Props extends FieldProps {
  value: string;
  /** Takes a name from the card database. Without it, none is offered. */
  onPickName?: (name: string) => void;
  /** Matches in stock, which are offered first. */
  stock?: { matches: Stock[]; onPick: (stock: Stock) => void };
}

/** A field for a card's name, with its suggestions below while the seller types. */
export function CardNameField({ onPickName, stock, onChangeText, ...field }: Props) {
  // The list does not close on blur, which would move it from under a finger or the Tab key.
  const [typing, setTyping] = useState(false);
  const matches = stock?.matches ?? [];
  // A name that is offered from stock is not offered again, unlinked.
  const names = useCatalogNames(typing && onPickName ? field.value : '').filter(
    name => !matches.some(match => sameName(match.item.name, name)),
  );
  return (
    <View style={flow.tight}>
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
      {matches.length + names.length > 0 && (
        <SuggestionList label="Suggestions">
          {matches.map(match => (
            <StockSuggestion
              key={match.item.id}
              stock={match}
              onPick={() => stock?.onPick(match)}
            />
          ))}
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
