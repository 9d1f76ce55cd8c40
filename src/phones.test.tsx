// What the phones do that a browser does not, each as its source has it.
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import { App, find, patiently, tap } from '../test/nativeApp';
import { createAppStore } from './shared/redux/store';
import { defaultSettings, saveSettings } from './shared/services/settings';

async function open() {
  await saveSettings({ ...defaultSettings, deviceId: 'test-phone', setupDone: true });
  const store = createAppStore();
  render(<App store={store} />);
  await find('button', 'Complete Sale');
  return store;
}

const keyboard = (...events: string[]) =>
  act(async () => {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    for (const name of events) DeviceEventEmitter.emit(name, { endCoordinates });
  });
/** Android sends only the second of these. */
const raiseKeyboard = () =>
  keyboard(...(Platform.OS === 'ios' ? ['keyboardWillShow'] : []), 'keyboardDidShow');

function layOut(view, height: number) {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height } };
  return act(async () => view.props.onLayout({ nativeEvent, persist() {} }));
}

function above(view, matches) {
  return matches(view.parent) ? view.parent : above(view.parent, matches);
}

let clock;
afterEach(async () => {
  await keyboard('keyboardDidHide');
  clock?.mockRestore();
});

test('after a flight, times and the day of a late sale follow the new zone', async () => {
  // As on Hermes, Date's own zone stays what it was.
  const { now } = Date;
  const ahead = Date.parse('2027-01-07T06:30:00Z') - now();
  clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + ahead);
  jest.mocked(getTimeZone).mockReturnValue('America/New_York');
  const store = await open();
  await tap('Complete Sale', '4', 'Done');
  await find('button', /^Sale, .*1:3\d\sAM/);

  jest.mocked(getTimeZone).mockReturnValue('America/Los_Angeles');
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(() => Promise.all(listeners.map(([, heard]) => heard('active'))));
  await tap('Complete Sale', '5', 'Done');
  await find('button', /^Sale, .*10:3\d\sPM.*\$5\.00/);
  expect(screen.getByTestId('today-revenue')).toHaveTextContent('$5.00');
  expect(store.getState().records.ledger.dayKeys).toEqual(['2027-01-06', '2027-01-07']);
});

test('a Thai phone names the year that the grid shows', async () => {
  // iOS takes the calendar from the tag alone.
  const { DateTimeFormat } = Intl;
  const formats = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (tag, options) => new DateTimeFormat(tag, { ...options, calendar: undefined }),
    );
  const locales = getLocales();
  jest.mocked(getLocales).mockReturnValue([{ ...locales[0], languageTag: 'th-TH' }]);
  jest.mocked(getTimeZone).mockReturnValue('Asia/Bangkok');
  try {
    await open();
    const year = new Date(Date.now() + 7 * 3_600_000).getUTCFullYear();
    expect(screen.getByText(new RegExp(`${year}`))).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(`${year + 543}`))).toBeNull();
  } finally {
    formats.mockRestore();
    jest.mocked(getLocales).mockReturnValue(locales);
  }
});

test('Notes stays above the keyboard as that rises and as the text grows', async () => {
  await open();
  await tap('Complete Sale');
  const notes = await screen.findByLabelText('Notes', {}, patiently);
  const well = above(notes, view => view.type === View && view.props.onLayout);
  const scroll = above(notes, view => view.type === ScrollView);
  const frame = above(scroll, view => view.type === View);
  const spans = new Map([
    [frame.instance, [100, 600]],
    [well.instance, [560, 70]],
  ]);
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (this: View, report) {
    const [top, height] = spans.get(this) ?? [100, 900];
    report(0, top, 390, height);
  });
  const scrolled = jest.mocked(scroll.instance.scrollTo).mockClear();

  await act(async () => fireEvent(notes, 'focus'));
  expect(scrolled).not.toHaveBeenCalled();
  spans.set(frame.instance, [100, 300]);
  await layOut(frame, 300);
  expect(scrolled).toHaveBeenLastCalledWith({ y: 630 + 12 - 400, animated: false });
  spans.set(well.instance, [560, 90]);
  await layOut(well, 90);
  expect(scrolled).toHaveBeenLastCalledWith({ y: 650 + 12 - 400, animated: false });

  await act(async () => fireEvent(notes, 'blur'));
  await layOut(frame, 300);
  expect(scrolled).toHaveBeenCalledTimes(2);
});

test('a page ends above the keyboard', async () => {
  await open();
  const page = above(
    screen.getByTestId('today-revenue'),
    ({ type }) => type === KeyboardAvoidingView,
  );
  await layOut(page.findByType(View), 844);
  await raiseKeyboard();
  await waitFor(() => expect(page.findByType('View')).toHaveStyle({ paddingBottom: 344 }));
});

test.each([
  ['Browse stock', 'Back to the sheet'],
  ['Close', 'Discard'],
])('what %s opens lowers the keyboard, and answers a first tap', async (opener, answer) => {
  await open();
  await tap('Complete Sale', '4');
  const field = { blur: jest.fn() };
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  await raiseKeyboard();
  await tap(opener);
  const layer = screen.UNSAFE_getByType(Modal);
  await within(layer).findByRole('button', { name: answer }, patiently);
  focused.mockRestore();
  expect(field.blur).toHaveBeenCalled();

  // ScrollView.js keeps the first tap from everything inside it, a modal included, unless told.
  const scrolls = screen.UNSAFE_getAllByType(ScrollView);
  expect(scrolls.filter(view => !view.props.keyboardShouldPersistTaps)).toEqual([]);
  expect(within(layer).UNSAFE_getAllByType(ScrollView)).not.toEqual([]);
});
