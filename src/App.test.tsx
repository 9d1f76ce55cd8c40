import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { camera } from '../test/fakes/phoneCamera';
import { phone } from '../test/fakes/phoneFiles';
import { App, find, patiently, tap } from '../test/nativeApp';
import { createAppStore } from './shared/redux/store';
import { storedDraft } from './shared/services/drafts';
import { defaultSettings, saveSettings } from './shared/services/settings';

async function relaunch() {
  screen.unmount();
  phone.relaunch();
  render(<App store={createAppStore()} />);
}

describe('from a cold launch', () => {
  beforeEach(async () => {
    await saveSettings({ ...defaultSettings, deviceId: 'test-phone', setupDone: true });
    render(<App store={createAppStore()} />);
  });

  test('a sale is four taps, and is there after a restart', async () => {
    await tap('Complete Sale', '4', '5', 'Done');
    await screen.findByText('Sale saved: $45.00, Cash', {}, patiently);
    await relaunch();
    expect(await screen.findByTestId('today-revenue', {}, patiently)).toHaveTextContent('$45.00');
  });

  test('a full disk leaves the sheet filled, and its draft survives a restart', async () => {
    await tap('Complete Sale', '9');
    expect(screen.getByLabelText('Total price')).toHaveProp('inputMode', 'none');
    phone.freeBytes = 20;
    await tap('Done');
    await screen.findByText(/^Not saved/, {}, patiently);
    await waitFor(async () => expect(await storedDraft.read()).not.toBeNull());

    phone.freeBytes = Infinity;
    await relaunch();
    await tap('Done');
    expect(await screen.findByTestId('today-revenue', {}, patiently)).toHaveTextContent('$9.00');
  });

  test('a screen reader’s action deletes a row', async () => {
    await tap('Complete Sale', '7', 'Done');
    fireEvent(await find('button', /^Sale, /), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await tap('Delete');
    await screen.findByText('Sale deleted', {}, patiently);
    expect(screen.getByTestId('today-revenue')).toHaveTextContent('$0.00');
  });
});

test('a remount behind the camera, with no kill, keeps the form and gets the shot', async () => {
  await saveSettings({ ...defaultSettings, deviceId: 'test-phone', setupDone: true });
  let shoot;
  camera.shots = [{ name: 'a' }];
  camera.whileOpen = () => new Promise(resolve => (shoot = resolve));
  render(<App />);
  await tap('Complete Sale', '4', '5', 'Camera');
  await waitFor(() => expect(camera.opened).toBe(1));

  screen.unmount();
  render(<App />);
  await find('button', 'Done');
  await act(async () => shoot());
  await find('button', 'Photo 1 of 1');
  await tap('Done');
  await find('button', /^Sale, .*\$45\.00.*1 photo$/);
  expect(screen.queryByText(/was kept/)).toBeNull();

  await relaunch();
  expect(await screen.findAllByRole('button', { name: /^Sale, .*1 photo$/ })).toHaveLength(1);
});
