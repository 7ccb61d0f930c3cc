import { screen } from '@testing-library/react-native';
import { Phone } from '../support/Phone';
import {
  fireAccessibilityAction,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { lastNights } from '../support/samples';

beforeEach(async () => {
  await renderApp(await Phone.imported(lastNights(10)));
});

test.each([
  ['previous', 'Thursday 8 January, 12 h from 21:00, 7 nights'],
  ['next', 'Saturday 10 January, 12 h from 21:00, 7 nights'],
  ['earlier', 'Friday 9 January, 12 h from 18:00, 7 nights'],
  ['later', 'Friday 9 January, 12 h from 03:00, 7 nights'],
  ['zoomIn', 'Friday 9 January, 6 h from 00:00, 7 nights'],
  ['zoomOut', 'Friday 9 January, 24 h from 18:00, 7 nights'],
  ['fit', 'Friday 9 January, 7 h 42 from 22:39, 7 nights'],
  ['moreLanes', 'Friday 9 January, 12 h from 21:00, 8 nights'],
  ['fewerLanes', 'Friday 9 January, 12 h from 21:00, 6 nights'],
])('the Timeline action %s shows "%s"', async (actionName, expectedLabel) => {
  await pressButton(/^Fri 9 Jan/);
  await fireAccessibilityAction('timeline', actionName);
  expect(screen.getByTestId('timeline')).toHaveAccessibleName(expectedLabel);
});

test('the trend action decrement selects the previous night', async () => {
  await pressButton('Patterns');
  await fireAccessibilityAction('trend', 'decrement');
  expect(screen.getByTestId('trend')).toHaveAccessibilityValue({
    text: 'Fri 9 Jan: 7 h 00',
  });
});
