import { render, screen } from '@testing-library/react-native';
import { TasteSliders } from './TasteSliders';

test('a screen reader gets the name and value of a slider', () => {
  const taste = { sweetness: 1, acidity: 3.4, tannin: 2, body: 5 };
  render(<TasteSliders taste={taste} onChange={jest.fn()} />);
  expect(screen.getByLabelText('Acidity')).toHaveAccessibilityValue({ text: /3\.4 of 5/ });
});
