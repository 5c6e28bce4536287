import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '@/app/App';

// The query cache's five-minute timers would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

const PATIENCE = { timeout: 30_000 };

/** The whole app on a test journal, opened by a link. */
export async function renderApp(journal, link) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`gamesessiondiary://${link}`);
  const listeners = new Set<(state: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await render(<App open={async () => journal} />);
  return {
    returnToApp: () => act(async () => listeners.forEach((listener) => listener('active'))),
  };
}

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);
export const press = async (name, role = 'button') => fireEvent.press(await find(role, name));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
