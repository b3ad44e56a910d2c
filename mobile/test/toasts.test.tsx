import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { showAlarm, showDone, showNews, ToastHost } from '../src/components/Toasts';
import { Display } from '../src/theme';

const titles = () => screen.queryAllByText(/^[A-Z\d]/).map(({ props }) => props.children);
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider>
      <Display>
        <ToastHost />
      </Display>
    </SafeAreaProvider>,
  );
});

test('an answer, news and an accident never hide one another, and each stays for its own time', () => {
  act(() => showAlarm('Accident', 'hit a post', jest.fn()));
  act(() => showDone('Saved'));
  act(() => showNews('New fine', 'speeding', jest.fn()));
  expect(titles()).toEqual(['Accident', 'Saved', 'New fine']);
  pass(3000);
  expect(titles()).toEqual(['Accident', 'New fine']);
  pass(3000);
  expect(titles()).toEqual(['Accident']);
  pass(3000);
  expect(titles()).toEqual([]);
});

test('a newer toast of one kind replaces the older, and gets its full time', () => {
  act(() => showDone('Saved'));
  pass(2000);
  act(() => showDone('Copied'));
  pass(2000);
  expect(titles()).toEqual(['Copied']);
  pass(1000);
  expect(titles()).toEqual([]);
});

test('a tap opens and closes only that toast, and those swiped away do not come back', () => {
  const [openFine, openAccident] = [jest.fn(), jest.fn()];
  act(() => showNews('New fine', 'speeding', openFine));
  act(() => showAlarm('Accident', 'hit a post', openAccident));
  fireEvent.press(screen.getByText('New fine'));
  expect([openFine.mock.calls.length, openAccident.mock.calls.length, titles()]).toEqual([1, 0, ['Accident']]);
  act(() => Toast.hide());
  act(() => showDone('Saved'));
  expect(titles()).toEqual(['Saved']);
});

const people = (...names) => names.map((name) => ({ name }));

test.each([
  [{}, 'Nobody was notified.'],
  [{ reached: people('Ana'), reachedCount: 1 }, 'Ana has been told.'],
  [{ reached: people('Ana', 'Bo', 'Cy'), reachedCount: 3 }, 'Ana, Bo and Cy have been told.'],
  [{ reached: people('Ana', 'Bo', 'Cy', 'Di', 'Ed'), reachedCount: 1200 }, '1,200 people have been told.'],
  [{ unreached: [{ name: 'Bo', why: 'removed' }] }, 'Bo could not be told: no longer in the company.'],
  [
    { reached: people('Ana'), reachedCount: 1, unreached: [{ name: 'Bo', why: 'pending' }] },
    'Ana has been told. Bo could not be told: not joined yet.',
  ],
])('a toast says whom the answer %j told', (told, sentence) => {
  act(() => showDone('Saved', { told: { reached: [], reachedCount: 0, unreached: [], ...told } }));
  expect(titles()).toEqual(['Saved', sentence]);
});
