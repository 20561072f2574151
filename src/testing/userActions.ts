import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { flushUpdates } from './clock';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

export function getButton(name: Name): Element {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): Element | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name): Element {
  return screen.getByRole('heading', { name });
}

export async function pressElement(element: Element): Promise<void> {
  await userEvent.press(element);
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return pressElement(getButton(name));
}

export function selectTab(name: Name): Promise<void> {
  const tabBar = screen.root.findByProps({ role: 'tablist' });
  return pressElement(within(tabBar).getByLabelText(name));
}

export function selectOption(name: Name): Promise<void> {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Replaces the input's text and leaves the input. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** On a phone, a Modal has its own window, so an `aria-hidden` ancestor does not hide its content. */
const IN_MODAL = { includeHiddenElements: true };

export async function searchVehicles(text: string): Promise<void> {
  await userEvent.paste(
    screen.getByLabelText('Search by plate', IN_MODAL),
    text,
  );
  await flushUpdates();
}

export function selectVehicle(name: Name): Promise<void> {
  const vehicleList = screen.getByLabelText('Choose a vehicle', IN_MODAL);
  return pressElement(within(vehicleList).getByText(name, IN_MODAL));
}

function getScrollView(): Element {
  return screen.root.find(
    element =>
      String(element.type) === 'RCTScrollView' &&
      !isHiddenFromAccessibility(element),
  );
}

export async function scrollListTo(offsetY: number): Promise<void> {
  await userEvent.scrollTo(getScrollView(), { y: offsetY, momentumY: offsetY });
  await flushUpdates();
}

export async function pullToRefresh(): Promise<void> {
  await act(async () => {
    getScrollView().findByType(RefreshControl).props.onRefresh();
  });
  await flushUpdates();
}

function answerQuestion(question: string, answer: 'Yes' | 'No'): Promise<void> {
  return pressElement(
    within(screen.getByLabelText(question)).getByRole('radio', {
      name: answer,
    }),
  );
}

export async function answerHealthCheck(): Promise<void> {
  await answerQuestion('Do you feel ill?', 'No');
  await answerQuestion('Are you fatigued?', 'No');
  await answerQuestion('Did you sleep enough?', 'Yes');
}

/** The last digit submits the code and unmounts the input, so no blur event follows. */
export async function enterSignInCode(text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), text);
  await flushUpdates();
}

export async function signIn(email: string): Promise<void> {
  await enterText('Work e-mail', email);
  await pressButton('Send code');
  await enterSignInCode('012345');
}

export async function signOut(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}
