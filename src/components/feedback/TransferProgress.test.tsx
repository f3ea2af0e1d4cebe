import { render, screen } from '@testing-library/react-native';
import { TransferProgress } from './TransferProgress';

it.each([
  [0, 'Sending…'],
  [0.426, 'Sending… 43%'],
  [1, 'Sending…'],
])('labels the fraction %d as "%s"', (fraction, expectedText) => {
  render(<TransferProgress label="Sending…" fraction={fraction} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
