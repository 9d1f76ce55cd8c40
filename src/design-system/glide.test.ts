import { AccessibilityInfo, Animated } from 'react-native';
import { glide } from './glide';

const [[event, onChange]] = jest.mocked(AccessibilityInfo.addEventListener).mock.calls;

test.each([
  [true, [24]],
  [false, []],
])('with motion reduced %s, a value is at once at %j', (reduced, seen) => {
  expect(event).toBe('reduceMotionChanged');
  onChange(reduced);
  const value = new Animated.Value(0);
  const places = [];
  value.addListener(place => places.push(place.value));
  glide(value, 24);
  expect(places).toEqual(seen);
  value.stopAnimation();
});
