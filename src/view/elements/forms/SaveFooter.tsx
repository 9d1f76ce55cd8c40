import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { useShowErrors } from '../../../design-system/components/FormScroll';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';

interface Props {
  saving: boolean;
  failure: string | undefined;
  onDone: () => unknown;
  /** What the form comes to, left of the button. */
  children?: ReactNode;
}

/** A form's Done button, under the reason why the last try was not saved. */
export function SaveFooter({ saving, failure, onDone, children }: Props) {
  const showErrors = useShowErrors();
  return (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <View style={styles.footer}>
        {!!children && <View style={styles.figure}>{children}</View>}
        <Button
          label="Done"
          variant="gold"
          size="large"
          quick
          busy={saving}
          onPress={async () => {
            await onDone();
            showErrors();
          }}
          style={styles.done}
        />
      </View>
    </>
  );
}

export function FooterFigure(props: { caption: string; value: string }) {
  return (
    <>
      <Txt type="caption" shade="inkSoft" maxScale={1.3}>
        {props.caption}
      </Txt>
      <Txt type="heading" maxScale={1.2} testID="form-figure">
        {props.value}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...flow.row, minHeight: 56, gap: space.md },
  figure: { ...flow.fill, flex: 1.3 },
  done: { flex: 1, paddingHorizontal: space.sm },
});
