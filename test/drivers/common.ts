import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, FlatList, ScrollView } from 'react-native';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

type HostElement = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a chain of dependent queries resolve and render, in a few milliseconds of fake time. */
export async function waitForQueries() {
  for (let round = 0; round < 4; round++) await advanceTime(1);
}

/** Runs the next animation frame, which is when a committed prompt counts as shown. */
export async function advanceToNextFrame() {
  // Under Jest, requestAnimationFrame is a timeout of 0 ms.
  await advanceTime(0);
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }), { timeStamp: performance.now() });
  await waitForQueries();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForQueries();
}

export async function setAppState(appState: AppStateStatus) {
  const subscriptions = [...jest.spyOn(AppState, 'addEventListener').mock.calls];
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
  await waitForQueries();
}

export function getLabel(element: HostElement) {
  return element.props['aria-label'] as string;
}

export function touchDown(element: HostElement) {
  const event = { timeStamp: performance.now() };
  fireEvent(element, 'responderGrant', event);
  fireEvent(element, 'responderStart', event);
}

/** Gives the topmost list a tall viewport, so that it renders beyond its first batch. */
export async function renderAllListItems() {
  const scrollView = screen.UNSAFE_getAllByType(FlatList).at(-1)!.findByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 10_000 } } });
  fireEvent(scrollView, 'contentSizeChange', 390, 10_000);
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) await advanceTime(100);
}
