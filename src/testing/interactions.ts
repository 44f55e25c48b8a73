import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses the first match, and lets the promises of its handler settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Reports a lost connection to the app. Requests still reach the server. */
export function goOffline() {
  const listeners = jest.mocked(NetInfo.addEventListener).mock.calls.map(([listener]) => listener);
  act(() => listeners.forEach((listener) => listener({ isConnected: false } as NetInfoState)));
}
