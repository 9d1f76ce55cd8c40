// The stand-in itself: what it must refuse, it refuses.
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { checkProps } from '../native/props';

test('a control that a finger cannot get at is not pressed', async ({ launch }) => {
  const app = await launch({ screen: screens.small });
  const { fabric } = app.process;
  const restyled = props => {
    fabric.dom().setNativeProps({ view: app.control('Buy-in') }, props);
    return app.tap('Buy-in');
  };
  const over = app.pointOn('Complete Sale').y - app.pointOn('Buy-in').y;
  await expect(restyled({ transform: [{ scale: 0 }] })).rejects.toThrow('has no size');
  await expect(restyled({ transform: [{ translateX: 900 }] })).rejects.toThrow('is off screen');
  await expect(restyled({ transform: [{ translateY: over }], zIndex: -1 })).rejects.toThrow(
    'is covered by "Complete Sale"',
  );
});

test('a missing module, method or prop, and a complaint in the log, fail a test', async ({
  launch,
}) => {
  const app = await launch();
  const { host } = app.process;
  const { realm } = host.engine;
  const { fiber } = app.control('Buy-in');
  const faults = {
    'no native module Vibration': () => realm.nativeModuleProxy.Vibration,
    'no native method ReactNativeFs.hash': () => realm.nativeModuleProxy.ReactNativeFs.hash('a'),
    'Logged: Oops': () => realm.console.warn('Oops'),
    'RCTView has no prop inert': () => {
      fiber.stateNode.canonical.currentProps = { inert: true };
      checkProps(app.control('Buy-in'), host);
    },
  };
  for (const [message, cause] of Object.entries(faults)) {
    host.loop.add(cause);
    await expect(app.settle()).rejects.toThrow(message);
  }
  const inNodeOnly = [
    'process.versions',
    'Buffer',
    'TextDecoder',
    'structuredClone',
    '[].toSorted',
  ];
  expect(inNodeOnly.filter(name => realm.eval(`typeof ${name}`) !== 'undefined')).toEqual([]);
});
