import fc from 'fast-check';
import { restaged, swipeOf, withinBounds, zoomedAbout } from './zoom';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const sizes = fc.record({ width: between(100, 2048), height: between(100, 2048) });
const poses = fc.record({ scale: between(1, 5), x: between(-9e3, 9e3), y: between(-9e3, 9e3) });

test('zooming keeps the part of the photo that is under the fingers there', () => {
  fc.assert(
    fc.property(poses, between(0.1, 10), between(0, 400), sizes, (pose, factor, at, stage) => {
      const under = ({ x, y, scale }) => [
        (at - stage.width / 2 - x) / scale,
        (at - stage.height / 2 - y) / scale,
      ];
      const zoomed = zoomedAbout(pose, factor, { x: at, y: at }, stage);
      expect(under(zoomed)).toEqual(under(pose).map(place => expect.closeTo(place)));
    }),
    { seed: 4 },
  );
});

test('along each axis a photo either covers the stage or is centred on it', () => {
  fc.assert(
    fc.property(poses, sizes, sizes, (pose, photo, stage) => {
      const clamped = withinBounds(pose, photo, stage);
      const fit = Math.min(stage.width / photo.width, stage.height / photo.height);
      for (const [offset, side] of [
        [clamped.x, 'width'],
        [clamped.y, 'height'],
      ]) {
        const nearEdge = (photo[side] * fit * clamped.scale) / 2 - Math.abs(offset);
        expect(offset === 0 || nearEdge >= stage[side] / 2 - 1e-6).toBe(true);
      }
    }),
    { seed: 4 },
  );
});

test('turning the device keeps the middle of a zoomed photo, as far as its edges allow', () => {
  const photo = { width: 1500, height: 2000 };
  const [upright, sideways] = [
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ];
  const turned = (x, y, scale) => restaged({ scale, x, y }, photo, upright, sideways);
  expect(turned(100, 200, 5)).toEqual({ scale: 5, x: expect.closeTo(75), y: expect.closeTo(150) });
  expect(turned(290, 0, 2.5).x).toBe(0);
});

test.each([
  ['a long, slow drag', -150, 0, -1],
  ['a short flick', 30, 900, 1],
  ['a nudge', 30, 50, 0],
  ['a drag that is flicked back', 150, -3000, 0],
])('%s', (_, distance, velocity, way) => {
  expect(swipeOf(distance, velocity, 400)).toBe(way);
});
