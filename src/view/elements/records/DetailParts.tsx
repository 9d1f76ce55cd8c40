import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { ScreenScroll } from '../shell/Screen';

interface Actions {
  onEdit: () => void;
  onDelete: () => void;
  /** More buttons, between the two. */
  children?: ReactNode;
}

export function EditAndDelete({ onEdit, onDelete, children }: Actions) {
  return (
    <View style={flow.wrap}>
      <Button label="Edit" glyph={Pencil} onPress={onEdit} style={flow.grow} />
      {children}
      <IconButton label="Delete" glyph={Trash} look="bare" shade="dangerInk" onPress={onDelete} />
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
export function DeletedBlank(props: { noun: string; onLeave: () => void; children?: ReactNode }) {
  const { noun, onLeave, children } = props;
  return (
    <ScreenScroll>
      <Blank glyph={Trash} hint={`This ${noun} has been deleted`}>
        <Button label="Close" variant="outline" onPress={onLeave} />
      </Blank>
      {children}
    </ScreenScroll>
  );
}
