import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';

/** A list, and on a tablet its detail beside it. The list stays mounted when the device turns. */
export function Panes({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const { tablet } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={flow.fill}>{list}</View>
      {tablet && <View style={styles.detail}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  // Each pane pads itself by the page margin, which would be doubled between them.
  detail: { ...flow.fill, marginLeft: -space.xl },
});
