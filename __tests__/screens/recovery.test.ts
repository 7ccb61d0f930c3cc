import { screen } from '@testing-library/react-native';
import { ClockStore } from '../../src/stores/ClockStore';
import { Phone } from '../support/Phone';
import { pressButton, renderApp } from '../support/renderApp';
import { lastNights } from '../support/samples';

beforeAll(() => {
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  // Settings calls `moment` while it renders.
  jest.spyOn(ClockStore.prototype, 'moment').mockImplementation(() => {
    throw new Error('Injected render error');
  });
});

beforeEach(async () => {
  await renderApp(await Phone.imported(lastNights(3)));
  await pressButton('Settings');
});

test('a render error shows the recovery screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Try again" returns to the list with every night', async () => {
  await pressButton('Try again');
  expect(screen.getAllByTestId(/^night-/)).toHaveLength(3);
});
