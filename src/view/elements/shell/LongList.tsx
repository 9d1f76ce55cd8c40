// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is its one wrapper.
import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { keepInReadingOrder } from './readingOrder';

export type LongListRef<Row> = FlashListRef<Row>;

/** A row's size is reported after it is drawn, by when the list may have become too short for it. */
function Cell({ index, onLayout, ref, ...view }: ViewProps & { index: number; ref?: Ref<View> }) {
  const list = useFlashListContext();
  const row = useRef<View>(null);
  useImperativeHandle(ref, () => row.current as View, []);
  useLayoutEffect(() => keepInReadingOrder(row.current, index), [index]);
  return (
    <View
      {...view}
      ref={row}
      onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}

const unanchored = { disabled: true };

/** Rows are otherwise drawn two at a time until the screen is full, with a layout for each two. */
const firstRows = { initialDrawBatchSize: 12 };

/** The phones' default, which is twice as far in a browser. */
const DRAW_DISTANCE = 250;

/**
 * FlashList, kept from reading past its last row, where it throws. It changes its own layouts while
 * it renders, so `data` must never come from a render that React may abandon: see `useTrailing`.
 */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<LongListRef<Row>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={unanchored}
      overrideProps={firstRows}
      drawDistance={DRAW_DISTANCE}
      {...props}
      CellRendererComponent={Cell}
      // A spare row can keep an index that a filter has taken away.
      maxItemsInRecyclePool={0}
    />
  );
}
