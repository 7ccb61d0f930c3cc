import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the app on React Native's own components, and waits for its first sync. */
export async function renderApp(phone) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App {...phone.services} />
    </SafeAreaProvider>,
  );
  await act(() => phone.engine.sync());
}

export async function pressButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fireAccessibilityAction(testId, actionName) {
  const element = screen.getByTestId(testId);
  await act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
