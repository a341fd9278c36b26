import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  performAction,
  PHONE_WINDOW,
  pressButton,
} from './interactions';

const ACTION_SHEET_ANIMATION_MS = 1000;

// Sheets and search results are the buttons whose hint has their details. FlashList
// recycles cells, so the order is the list's only until it first changes.
export function listSheetNames() {
  return screen
    .queryAllByRole('button')
    .filter(({props}) => props.accessibilityHint?.includes(', '))
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);
}

// An action sheet renders its content once it has been measured.
export async function openCollections() {
  await pressButton('Groups and tags');
  const layoutEvent = {nativeEvent: {layout: PHONE_WINDOW}};
  const measuredViews = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout,
  ).slice(-1);
  await performAction(() =>
    measuredViews.forEach(view => fireEvent(view, 'layout', layoutEvent)),
  );
  await advanceTime(ACTION_SHEET_ANIMATION_MS);
}

export async function selectCollection(name) {
  await pressButton(name);
  await advanceTime(ACTION_SHEET_ANIMATION_MS);
}
