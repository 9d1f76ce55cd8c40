import { View } from 'react-native';
import { useLayout } from '../../../../design-system/layout';
import { sizes } from '../../../../design-system/tokens/space';
import { SuggestionList, TextSuggestion } from '../../../elements/forms/Suggestion';
import { SideScroll } from '../../../elements/shell/SideScroll';

/** Card names side by side, in one fixed place, so that no row of the list moves to make room. */
export function NameStrip({ names, onPick }: { names: string[]; onPick: (name: string) => void }) {
  // A long name wraps, and leaves the start of the next one in sight.
  const { width, tablet } = useLayout();
  const widest = { maxWidth: 0.75 * Math.min(tablet ? width / 2 : width, sizes.sheet) };
  return (
    <SuggestionList label="Suggestions">
      <SideScroll key={names[0]}>
        {names.map(name => (
          <View key={name} style={widest}>
            <TextSuggestion text={name} onPick={onPick} />
          </View>
        ))}
      </SideScroll>
    </SuggestionList>
  );
}
