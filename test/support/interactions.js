// What a user and the system do to the rendered app. Each step also runs the work
// that it starts, under Jest's fake timers.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Dimensions} from 'react-native';

export const PHONE_WINDOW = {width: 390, height: 844};
export const TABLET_WINDOW = {width: 1024, height: 768};
export const WIDE_TABLET_WINDOW = {width: 1194, height: 834};

// React renders only when an act() ends, and a render can start more work, so
// settling takes several steps. Together they stay far under the autosave delay.
const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_DURATION_MS = 20;

async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_DURATION_MS));
  }
}

export async function advanceTime(duration) {
  await act(() => jest.advanceTimersByTimeAsync(duration));
  await settleApp();
}

export async function performAction(action) {
  await act(async () => {
    action();
  });
  await settleApp();
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, {name});
  return performAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function enterText(label, text) {
  const field = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(field, text));
}

export function submitField(label) {
  const field = screen.getByLabelText(label);
  return performAction(() => fireEvent(field, 'submitEditing'));
}

export function openMenu(buttonName) {
  const button = screen.getByRole('button', {name: buttonName});
  return performAction(() => fireEvent(button, 'openMenu'));
}

export async function selectMenuItem(buttonName, itemName) {
  await openMenu(buttonName);
  await pressControl('menuitem', itemName);
}

export function setWindowSize(size) {
  const dimensions = {...size, scale: 2, fontScale: 1};
  return performAction(() =>
    Dimensions.set({window: dimensions, screen: dimensions}),
  );
}

const listenersByEmitter = new Map();

function captureListeners(emitter) {
  const listeners = [];
  listenersByEmitter.set(emitter, listeners);
  jest
    .spyOn(emitter, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      const entry = {eventName, listener};
      listeners.unshift(entry);
      return {remove: () => listeners.splice(listeners.indexOf(entry), 1)};
    });
}

export function captureSystemListeners() {
  captureListeners(AppState);
  captureListeners(BackHandler);
}

export function setAppState(appState) {
  return performAction(() =>
    listenersByEmitter
      .get(AppState)
      .filter(({eventName}) => eventName === 'change')
      .forEach(({listener}) => listener(appState)),
  );
}

export function pressSystemBack() {
  return performAction(() =>
    listenersByEmitter.get(BackHandler).some(({listener}) => listener()),
  );
}
