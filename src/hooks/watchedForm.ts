/** The part of react-hook-form's interface that keeping and saving a form need. */
export interface WatchedForm<Values> {
  getValues(): Values;
  subscribe(options: { formState: { values: true }; callback: () => void }): () => void;
}
