import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { appInviteLink } from '@/lib/platform/app-link';
import { dropLeftPhotoCopies } from '@/lib/platform/photo-copies';
import {
  SERVER,
  expectBalance,
  killApp,
  newPerson,
  openApp,
  openFund,
  press,
  submitSignIn,
  type,
} from './app';
import { filesIn, pickedPhoto } from './photos';
import { dateDialog } from './stand-ins/date-dialog';
import * as picker from './stand-ins/image-picker';
import { requestedUrls } from './stand-ins/networking';
import { hideKeyboard, pressBack, showKeyboard, tapLink, whileInBackground } from './stand-ins/system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

afterEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER;
});

async function pickDate(date) {
  const picked = { timestamp: date.getTime(), utcOffset: 0 };
  if (Platform.OS === 'android')
    dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', ...picked });
  await press(/^Date: /);
  if (Platform.OS === 'android') return;
  await screen.findByRole('button', { name: 'Done' });
  const calendar = screen.UNSAFE_getByType(DateTimePicker).findByProps({ displayIOS: 'inline' });
  act(() => calendar.props.onChange({ nativeEvent: picked }));
  await press('Done');
}

/** The view that keeps an element above the keyboard, laid out 800 high. */
function roomAround(element) {
  while (element.type !== KeyboardAvoidingView) element = element.parent;
  const view = element.findByType('View');
  fireEvent(view, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } },
  });
  return () => StyleSheet.flatten(view.props.style).paddingBottom;
}

test("an entry is typed above the keyboard, dated in the system's picker, and exported to the share sheet", async () => {
  const { person, fund } = await openFund();
  await press('Add entry');
  await type('Amount', '42');
  const lift = roomAround(screen.getByRole('button', { name: 'Save' }));
  showKeyboard(500, 300);
  await waitFor(() => expect(lift()).toBe(300));
  hideKeyboard();
  await waitFor(() => expect(lift()).toBe(0));

  await pickDate(new Date(2020, 1, 29, 23, 59));
  await screen.findByRole('button', { name: /^Date: .*2020/ });
  await press('Save');
  const onServer = () => person.listAll(`/funds/${fund.id}/entries`);
  await waitFor(async () => expect(await onServer()).toMatchObject([{ date: '2020-02-29' }]));

  await press('Reports', 'tab');
  await press('Export');
  await press('CSV', 'radio');
  await press('Its entries');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toMatch(/2020-02-29.*-42\.00/);
});

test('after time in the background it catches up, and is live again', async () => {
  const { person, fund } = await openFund();
  const income = (amount) => person.addEntry(fund, { kind: 'income', amount, date: '2020-01-01' });
  await income('1');
  await expectBalance('$1.00');

  await whileInBackground(() => income('20'));
  // Well before the socket's silence would be noticed.
  await expectBalance('$21.00', { timeout: 20_000 });
  await income('300');
  await expectBalance('$321.00', { timeout: 20_000 });

  if (Platform.OS === 'android') pressBack();
  else await press('Back');
  await screen.findByRole('heading', { name: 'Dashboard' });
});

if (Platform.OS === 'android') {
  test('a photo taken after Android ended the app joins the draft that asked for it', async () => {
    const { person, fund } = await openFund();
    await press('Add entry');
    await type('Amount', '86.40');
    picker.launchCameraAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [await pickedPhoto({ width: 100, height: 90 })],
    });
    await press('Camera');
    await waitFor(() => expect(filesIn(Paths.document)).toHaveLength(1));
    picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    void press('Camera');
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalledTimes(2));
    await killApp();

    const [taken, leftOver] = [
      await pickedPhoto({ width: 200, height: 90 }),
      await pickedPhoto({ width: 9, height: 9 }),
    ];
    picker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [taken] });
    dropLeftPhotoCopies();
    openApp();
    await screen.findByRole('button', { name: 'Remove receipt 2' });
    expect(new File(leftOver.uri).exists).toBe(false);
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
    await waitFor(() => expect(filesIn(Paths.document)).toHaveLength(2));
    await press('Save');
    await waitFor(async () =>
      expect(await person.listAll(`/funds/${fund.id}/entries`)).toMatchObject([
        { amount: '86.40', receipts: [{ width: 100 }, { width: 200 }] },
      ]),
    );
  });
}

test('an invite link opens the app: newly installed, running, and closed', async () => {
  const [owner, person] = [await newPerson(), await newPerson()];
  async function inviteTo(name) {
    const fund = await owner.createFund({ name });
    return (await owner.ok('POST', `/funds/${fund.id}/invites`, { role: 'editor' })).code;
  }

  delete process.env.EXPO_PUBLIC_SERVER_URL;
  requestedUrls.length = 0;
  openApp(appInviteLink(SERVER, await inviteTo('Cedar Court')));
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(SERVER);
  expect(requestedUrls.filter((url) => url.startsWith(SERVER))).toEqual([]);
  await press('Use this server');
  await screen.findByRole('button', { name: new RegExp(`^Server: .?${SERVER}`) });
  await submitSignIn(person);
  await screen.findByText('Cedar Court');
  await press('Join');
  await expectBalance('$0.00');

  tapLink(`${SERVER}/join/${await inviteTo('Roof appeal')}`);
  await screen.findByText('Roof appeal');

  tapLink(appInviteLink('https://other.example', 'K7MD4QXP'));
  await screen.findByText(/This invite is for .?https:\/\/other\.example/);
  expect(requestedUrls.filter((url) => url.includes('other.example'))).toEqual([]);

  await killApp();
  openApp(`${SERVER}/join/${await inviteTo('Allotments')}`);
  await screen.findByText('Allotments');
});
