import { act, screen } from '@testing-library/react-native';
import { Phone } from '../support/Phone';
import { renderApp } from '../support/renderApp';
import { night, TODAY } from '../support/samples';

test('pull to refresh imports a night that the store did not signal', async () => {
  const phone = await Phone.imported(night(TODAY - 1, 'core 23:00 06:00'));
  await renderApp(phone);
  phone.source.save(night(TODAY, 'core 23:00 06:00'));
  expect(screen.queryByTestId('night-2026-01-10')).toBeNull();

  const { refreshControl } = screen.getByTestId('nights').props;
  await act(() => refreshControl.props.onRefresh());

  expect(screen.getByTestId('night-2026-01-10')).toBeOnTheScreen();
});

test('a row’s accessibility hint describes its bar', async () => {
  const samples = night(TODAY, 'core 23:00 01:05, deep 01:05 01:45');
  await renderApp(await Phone.imported(samples));

  expect(screen.getByTestId('night-2026-01-10')).toHaveProp(
    'accessibilityHint',
    'Deep 40 minutes, Core 2 hours 5 minutes',
  );
});
