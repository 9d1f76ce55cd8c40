import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { space } from '../tokens/space';
import { Button, type ButtonVariant } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Txt } from './Txt';

interface Question {
  title: string;
  message: string;
  /** The ways on, by their button labels. */
  answers: { label: string; variant?: ButtonVariant }[];
  /** The label of the way back. */
  cancel?: string;
}

/** Resolves with the label of the answer, or with null when the seller backs out. */
type Ask = (question: Question) => Promise<string | null>;

const AskContext = createContext<Ask>(() => Promise.reject(new Error('No DialogHost above')));

export function useAsk(): Ask {
  return useContext(AskContext);
}

export function DialogHost({ children }: { children: ReactNode }) {
  const { scrim } = usePalette();
  const [open, setOpen] = useState<Question & { resolve: (label: string | null) => void }>();
  const ask = useCallback<Ask>(
    question => new Promise(resolve => setOpen({ ...question, resolve })),
    [],
  );

  function answer(label: string | null) {
    setOpen(undefined);
    open?.resolve(label);
  }

  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Overlay label={open.title} onClose={() => answer(null)}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ backgroundColor: scrim }}
            contentContainerStyle={styles.stage}
          >
            <Card title={open.title} style={styles.dialog}>
              <Txt shade="inkSoft">{open.message}</Txt>
              <View style={flow.wrap}>
                <Button
                  label={open.cancel ?? 'Cancel'}
                  variant="outline"
                  onPress={() => answer(null)}
                  style={styles.answer}
                />
                {open.answers.map(choice => (
                  <Button
                    key={choice.label}
                    {...choice}
                    onPress={() => answer(choice.label)}
                    style={styles.answer}
                  />
                ))}
              </View>
            </Card>
          </ScrollView>
        </Overlay>
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({
  stage: { ...flow.center, flexGrow: 1, padding: space.lg },
  dialog: { width: '100%', maxWidth: 400, padding: 20 },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
