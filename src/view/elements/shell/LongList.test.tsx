import { act, render, screen } from '@testing-library/react-native';
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import { ScrollView, Text } from 'react-native';
import { LongList } from './LongList';

// A window of five and a half rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ width: 400, height: 550 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const list = (rows: number[], drawDistance = 0) => (
  <LongList
    drawDistance={drawDistance}
    data={rows}
    keyExtractor={String}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);
const drawn = () => sortBy(screen.queryAllByText(/\d/).map(row => Number(row.props.children)));
const settle = () => act(() => jest.advanceTimersByTime(200));

function scrollTo(y: number) {
  const size = { width: 400, height: 550 };
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size };
  act(() => screen.UNSAFE_getByType(ScrollView).props.onScroll({ nativeEvent }));
  settle();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a row that reports its size after the list has shrunk is ignored', () => {
  render(list(range(300)));
  const cells = screen.root.findAll(node => node.props.onLayout && node.props.style?.top === 400);
  const report = cells.at(-1)?.props.onLayout;
  screen.rerender(list([1000, 1001]));
  act(() => report({ nativeEvent: { layout: { x: 0, y: 400, width: 700, height: 90 } } }));
  expect(drawn()).toEqual([1000, 1001]);
});

test('no spare row, whose index could go stale, outlives a search', () => {
  const found = [1, 3, 10, 12, 14, 15, 16, 20];
  // Drawing ahead at first leaves more rows mounted than the later lists need.
  render(list(range(24), 250));
  settle();
  screen.rerender(list([1, 4, 9, 10, 11, 12, 14, 15, 18, 19, 20, 23]));
  scrollTo(10);
  screen.rerender(list(found));
  expect(drawn()).toEqual(found.slice(0, 6));
});
