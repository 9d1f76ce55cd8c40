import { ScrollView } from 'react-native';
import { SuggestionList, TextSuggestion } from '../../elements/forms/Suggestion';

/** Card names side by side, in one fixed place, so that no row of the list moves to make room. */
export function NameStrip({ names, onPick }: { names: string[]; onPick: (name: string) => void }) {
  return (
    <SuggestionList label="Suggestions">
      <ScrollView
        key={names[0]}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {names.map(name => (
          <TextSuggestion key={name} text={name} onPick={onPick} />
        ))}
      </ScrollView>
    </SuggestionList>
  );
}
