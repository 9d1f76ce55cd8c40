import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './Button';
import { Input } from './Field';
import { Icon } from './Icon';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ onChange, ...input }: Props) {
  return (
    <Input
      {...input}
      pill
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon glyph={Search} shade="inkSoft" size={19} />}
      after={
        input.value !== '' && (
          <IconButton label="Clear search" glyph={X} look="bare" onPress={() => onChange('')} />
        )
      }
    />
  );
}
