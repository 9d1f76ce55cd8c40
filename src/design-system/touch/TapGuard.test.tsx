import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layOut } from '../../../test/layOut';
import { FloatingBar } from '../components/FloatingBar';
import { Touch } from '../components/Touch';
import { contains, type Box } from './box';
import { forgetTouch } from './doubleTap';
import { Layer } from './Layer';
import { TapGuard } from './TapGuard';

const row = (at: number): Box => ({ left: 0, top: at * 50, width: 300, height: 50 });
let places: Record<string, Box>;

const app = (children: ReactNode) => <TapGuard>{children}</TapGuard>;
const rows = (...labels: string[]) => labels.map(label => <Touch key={label} label={label} />);
const show = (children: ReactNode) => act(async () => screen.rerender(app(children)));
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The capture phase of a touch, from the root down to the control. */
function send(label: string, handler: string, pageY: number) {
  const path = [];
  for (let view = screen.getByLabelText(label); view; view = view.parent) path.unshift(view);
  const event = { nativeEvent: { pageX: 100, pageY } };
  act(() => path.forEach(view => typeof view.type === 'string' && view.props[handler]?.(event)));
}
const touch = (label: string, y: number) => send(label, 'onStartShouldSetResponderCapture', y);

const guarded = (y: number) =>
  screen
    .queryAllByTestId('tap-guard')
    .some(guard => contains(StyleSheet.flatten(guard.props.style), { x: 100, y }));

beforeEach(() => {
  jest.useFakeTimers();
  forgetTouch();
  places = { A: row(0), B: row(1), C: row(2), Undo: row(0) };
  layOut(label => places[label]);
});
afterEach(() => wait(1000));

test('a control that stays takes a second touch at once', async () => {
  render(app(rows('A', 'B')));
  touch('A', 45);
  await show(rows('A', 'B', 'C'));
  await wait(100);
  expect([guarded(45), guarded(55)]).toEqual([false, false]);
});

test('a new layer is guarded within a fingertip, for 400 ms from when it shows', async () => {
  const sheet = (shown: boolean) => [
    rows('A'),
    <Layer key="sheet" shown={shown} children={rows('B')} />,
  ];
  render(app(sheet(false)));
  touch('A', 25);
  await wait(900);
  await show(sheet(true));
  await wait(390);
  expect([guarded(25), guarded(45), guarded(55)]).toEqual([true, true, false]);
  await wait(40);
  expect(guarded(25)).toBe(false);
});

test('what takes the touched control’s place is guarded, and its old neighbour is not', async () => {
  render(app(rows('A', 'B', 'C')));
  touch('B', 55);
  places.C = row(1);
  await show(rows('A', 'C'));
  expect([guarded(55), guarded(45)]).toEqual([true, false]);
});

test('a control that is moved from outside leaves a guard', async () => {
  render(app(rows('A', 'B')));
  touch('B', 75);
  places.B = row(5);
  await wait(20);
  expect(guarded(75)).toBe(true);
});

test('a control that comes beside the touched one is guarded, and one over it too', async () => {
  render(app(rows('A')));
  touch('A', 45);
  await show(rows('A', 'B'));
  expect([guarded(45), guarded(55)]).toEqual([false, true]);
  const toast = (
    <FloatingBar key="toast" message="Saved" action={{ label: 'Undo', onPress() {} }} />
  );
  await show([...rows('A', 'B'), toast]);
  expect(guarded(45)).toBe(true);
});

test('a control that comes out of sight guards nothing', async () => {
  const hidden = (...labels: string[]) => (
    <Layer key="hidden" shown={false} children={rows(...labels)} />
  );
  render(app([...rows('A'), hidden()]));
  touch('A', 45);
  places.C = row(0);
  await show([...rows('A', 'C'), hidden('B')]);
  expect([guarded(45), guarded(55)]).toEqual([false, false]);
});

test('a tab stays in reach while its screens change', async () => {
  const tabs = (shown: boolean) => [
    rows('A'),
    <Layer key="tab" partial shown={shown} children={null} />,
  ];
  render(app(tabs(false)));
  touch('A', 25);
  await show(tabs(true));
  expect(guarded(25)).toBe(false);
});

test.each([
  ['a touch elsewhere', () => touch('C', 125)],
  ['a drag', () => send('C', 'onMoveShouldSetResponderCapture', 125)],
])('%s ends the double tap', async (_, interrupt) => {
  render(app(rows('A', 'C')));
  touch('A', 25);
  await show(rows('C'));
  expect(guarded(25)).toBe(true);
  interrupt();
  expect(guarded(25)).toBe(false);
});
