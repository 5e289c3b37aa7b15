import { render, screen } from '@testing-library/react-native';
import { JourneyCard } from './JourneyCard';

test.each([
  ['beginner', 9, '9/10'],
  ['intermediate', 10, '10/30'],
  ['intermediate', 9, '9/30'],
])('%s with %i wines reads %s', (tier, triedCount, expected) => {
  render(<JourneyCard tier={tier} triedCount={triedCount} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the track of an expert is full although the count has fallen', () => {
  render(<JourneyCard tier="expert" triedCount={12} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30, max: 30 });
});
