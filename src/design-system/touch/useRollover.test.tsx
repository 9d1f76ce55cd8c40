import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { layOut } from '../../../test/layOut';
import { Keypad } from '../components/Keypad';

const KEYS = [...'123456789', 'Decimal point', '0', 'Backspace'];
const placeOf = (label: string) => {
  const at = KEYS.includes(label) ? KEYS.indexOf(label) : 99;
  return { left: (at % 3) * 100, top: Math.floor(at / 3) * 60, width: 94, height: 54 };
};

/**
 * Fingers on a keypad, with events in the order of React Native's source. JSTouchDispatcher.kt sends
 * them all to the first finger's view, and iOS each to its own. On both, the first finger's view is
 * the responder, and is pressed when the last finger lifts, before that lift bubbles.
 */
function keypadOn(platform: 'android' | 'ios') {
  const typed: string[] = [];
  render(<Keypad decimalMark="." keyHeight={54} onKey={key => typed.push(key)} />);
  let touches: { identifier: number; label: string; pageX: number; pageY: number }[] = [];
  let first = '';
  function send(type: string, touch: (typeof touches)[number]) {
    const view = screen.getByLabelText(platform === 'android' ? first : touch.label);
    fireEvent(view, type, { nativeEvent: { ...touch, touches, changedTouches: [touch] } });
    jest.advanceTimersByTime(120);
  }
  return {
    typed,
    down(label: string) {
      if (touches.length === 0) first = label;
      // Android gives a new finger the lowest id that is free.
      const identifier = [0, 1, 2].find(id => touches.every(each => each.identifier !== id)) ?? 3;
      const { left, top } = placeOf(label);
      const touch = { identifier, label, pageX: left + 40, pageY: top + 20 };
      touches = [...touches, touch];
      send('touchStart', touch);
    },
    up(label: string) {
      const [touch] = touches.filter(each => each.label === label);
      touches = touches.filter(each => each !== touch);
      if (touches.length === 0) fireEvent.press(screen.getByLabelText(first));
      send('touchEnd', touch);
    },
    hold: () => fireEvent(screen.getByLabelText(first), 'longPress'),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  layOut(placeOf);
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test.each([
    ['v4 ^4 v5 ^5 v5 ^5', '455'],
    ['v4 v5 ^4 ^5', '45'],
    ['v4 v5 ^5 ^4', '45'],
    ['v4 v5 ^4 v0 ^5 ^0 v7 ^7', '4507'],
  ])('%s types %s', (moves, digits) => {
    const pad = keypadOn(platform);
    for (const [move, key] of moves.split(' ')) pad[move === 'v' ? 'down' : 'up'](key);
    expect(pad.typed.join('')).toBe(digits);
  });

  test('two thumbs type in the order that they land, however they overlap', () => {
    const strokes = fc.array(fc.tuple(fc.constantFrom(...'0123456789'), fc.nat(2)), {
      maxLength: 8,
    });
    fc.assert(
      fc.property(strokes, keys => {
        const pad = keypadOn(platform);
        let held: string[] = [];
        for (const [key, lifts] of keys) {
          const lifting = held.filter(
            (each, at) => each === key || at < Math.max(lifts, held.length - 1),
          );
          lifting.forEach(pad.up);
          held = [...held.filter(each => !lifting.includes(each)), key];
          pad.down(key);
        }
        held.forEach(pad.up);
        expect(pad.typed).toEqual(keys.map(([key]) => key));
      }),
      { seed: 12, numRuns: 25 },
    );
  });
});

test('a second finger that lands off the keys types nothing', () => {
  const pad = keypadOn('android');
  pad.down('4');
  pad.down('Done');
  pad.up('4');
  pad.up('Done');
  expect(pad.typed).toEqual(['4']);
});

test('a run that starts on Backspace is no long press, and a screen reader still types after it', () => {
  const pad = keypadOn('android');
  pad.down('Backspace');
  pad.down('5');
  pad.up('Backspace');
  pad.hold();
  pad.up('5');
  fireEvent.press(screen.getByLabelText('7'));
  expect(pad.typed).toEqual(['backspace', '5', '7']);
});
