import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../src/components/Touchable';

let pressed;

function tap(name, { after, x = 100 }) {
  jest.advanceTimersByTime(after);
  fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX: x, pageY: 300 } });
}

jest.useFakeTimers();
beforeEach(() => {
  pressed = [];
  render(
    ['Publish', 'Archive', 'Next week'].map((name) => (
      <Touchable key={name} aria-label={name} repeatable={name === 'Next week'} onPress={() => pressed.push(name)} />
    )),
  );
});

test('the second half of a double tap presses neither the same control nor one that took its place', () => {
  tap('Publish', { after: 1000 });
  tap('Publish', { after: 120 });
  tap('Archive', { after: 120, x: 105 });
  expect(pressed).toEqual(['Publish']);
});

test('a quick tap elsewhere, a later one in the same place, and each tap on a repeatable control all count', () => {
  tap('Publish', { after: 1000 });
  tap('Archive', { after: 100, x: 200 });
  tap('Archive', { after: 450, x: 200 });
  tap('Next week', { after: 1000 });
  tap('Next week', { after: 100 });
  expect(pressed).toEqual(['Publish', 'Archive', 'Archive', 'Next week', 'Next week']);
});
