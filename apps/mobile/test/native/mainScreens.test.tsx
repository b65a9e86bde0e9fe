import { act, fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { useLanguageStore } from '@/i18n/languageStore';
import { useAccountStore } from '@/store/accountStore';
import { App } from '../../App';
import { device } from './support/device';
import { openEstate, PROJECT_ID } from './support/estate';

jest.mock('@progress/api', () => ({
  ...jest.requireActual('@progress/api'),
  createHttpClient: (options) => jest.requireActual('./support/device').device.server.connect(options),
}));

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  await userEvent.press(control);
}

function launchApp() {
  useAccountStore.setState({ status: 'starting', account: null });
  useLanguageStore.setState(useLanguageStore.getInitialState());
  render(<App />);
}

async function signIn(email, password = 'right') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

async function openProjectAs(email) {
  launchApp();
  await signIn(email);
  await screen.findByText('No projects downloaded yet');
  await press('Download projects');
  await press('Download Los Encinos');
  await press('Open Los Encinos');
  await screen.findByText('Progress by chapter');
}

const received = () => device.server.sessionsOf(PROJECT_ID).filter(({ status }) => status === 'sent');

beforeEach(openEstate);

test('a wrong password is refused with a message, and the right one leads to My projects', async () => {
  launchApp();
  await signIn('carla@example.test', 'wrong');
  expect(await screen.findByText(/wrong e-?mail or password/i)).toBeOnTheScreen();
  await signIn('carla@example.test');
  expect(await screen.findByText('No projects downloaded yet')).toBeOnTheScreen();
});

test('a capturer downloads, captures in all three modes offline, reviews, and sends once connected', async () => {
  await openProjectAs('carla@example.test');
  expect(screen.getByRole('progressbar', { name: 'Approved progress' })).toHaveAccessibilityValue({
    text: '10.7%',
  });

  device.isConnected = false;
  await press('Start progress');
  await press(/^A-1,/);
  const card = async (description) => within(await screen.findByLabelText(description));
  fireEvent.changeText((await card('Concrete slab')).getByLabelText('Added now'), '5');
  fireEvent(
    (await card('Interior painting')).UNSAFE_getByProps({ maximumValue: 100, step: 1 }),
    'valueChange',
    60,
  );
  await press('Done', 'switch');
  await press(/^Review/);
  expect(await screen.findAllByText('$1,950.00')).not.toHaveLength(0);

  await press('Finish');
  await screen.findByText('No connection; your session is saved and ready to send');
  expect(received()).toEqual([]);

  device.isConnected = true;
  await press(/^(Retry|Finish)/);
  await screen.findByText('Session sent');
  expect(
    received().map(({ entries }) => entries.map(({ budgetItemId, value }) => [budgetItemId, value])),
  ).toEqual([
    [
      ['slab-a', 5],
      ['paint-a', 60],
      ['door-a', 1],
    ],
  ]);

  await press('Done');
  await press('Awaiting review, $1,950.00, 1 session');
  expect(await screen.findByRole('button', { name: 'Sent' })).toHaveTextContent(/A-1.*3 items/);
});

async function reviewSlabOfSecondLot() {
  await openProjectAs('carla@example.test');
  device.isConnected = false;
  await press('Start progress');
  await press(/^A-2,/);
  fireEvent.changeText(
    within(await screen.findByLabelText('Concrete slab')).getByLabelText('Added now'),
    '5',
  );
  await press(/^Review/);
}

test('a session that is a draft again is never shown as sent, and can be finished from its own page', async () => {
  await reviewSlabOfSecondLot();
  await press('Finish');
  await press(/A-2/);
  await press('Edit');
  await screen.findByLabelText('Concrete slab');
  await press('Back');
  await screen.findByText('Draft');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  device.isConnected = true;
  await press(/A-2/);
  await press('Review');
  await press('Finish');
  await screen.findByText('Session sent');
  expect(received()).toHaveLength(1);
});

test('a question opens no modal of its own on iOS, where nested ones can stay on screen', async () => {
  await reviewSlabOfSecondLot();
  await press('Discard draft');
  await screen.findByText('Discard this draft?');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await press('Discard');
  await screen.findByText('Start progress');
});

if (Platform.OS === 'android') {
  test('the back button returns from checking houses to the ticked ones', async () => {
    await reviewSlabOfSecondLot();
    await press(/Apply to other houses/);
    await press(/^A-1,/, 'checkbox');
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await press('Check 1 house');
    await screen.findByText('Save as drafts');
    const [, onBack]: any = listen.mock.calls.at(-1);
    act(() => void onBack());
    expect(await screen.findByRole('checkbox', { name: /^A-1,/ })).toBeChecked();
  });
}

test('a viewer reopens the app offline, browses to an item, and is never offered Start progress', async () => {
  await openProjectAs('viewer@example.test');
  screen.unmount();
  device.isConnected = false;
  launchApp();

  await press(/Los Encinos/);
  await screen.findByText('12 Oak Street');
  expect(screen.queryByText('Start progress')).toBeNull();
  await press('Lots', 'tab');
  await press('A-1, 21%, In progress');
  await press('Structure, 75%, $750.00 of $1,000.00');
  await press(/Concrete slab/);
  expect(await screen.findByRole('progressbar', { name: 'Approved progress' })).toHaveAccessibilityValue({
    now: 75,
  });
  expect(screen.queryByText('Start progress', { includeHiddenElements: true })).toBeNull();
});

test('the language chosen in Settings applies at once and after a restart', async () => {
  launchApp();
  await signIn('carla@example.test');
  await press('Settings');
  fireEvent.press(await screen.findByText('Español'));
  await screen.findByText('Idioma');
  screen.unmount();

  launchApp();
  expect(await screen.findByText('Mis obras')).toBeOnTheScreen();
});
