import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { ScreenScroll } from '../shell/Screen';

export function EditAndDelete({ onEdit, onDelete }: { onEdit: () => void; onDelete: () => void }) {
  return (
    <View style={flow.wrap}>
      <Button label="Edit" glyph={Pencil} onPress={onEdit} style={flow.grow} />
      <Button label="Delete" glyph={Trash} variant="caution" onPress={onDelete} style={flow.grow} />
    </View>
  );
}

export function NotesText({ notes }: { notes: string }) {
  if (notes === '') return null;
  return (
    <View>
      <Txt shade="inkSoft">Notes</Txt>
      <Txt selectable>{notes}</Txt>
    </View>
  );
}

/** Stands in a detail whose record was deleted from somewhere else. */
export function DeletedBlank({ noun, onLeave }: { noun: string; onLeave: () => void }) {
  return (
    <ScreenScroll>
      <Blank glyph={Trash} hint={`This ${noun} has been deleted`}>
        <Button label="Close" variant="outline" onPress={onLeave} />
      </Blank>
    </ScreenScroll>
  );
}
