import {StateEffect, StateField} from '@codemirror/state';
import {ViewPlugin} from '@codemirror/view';
import {reportNativeSelection} from '../view/native_selection';

const setInputState = StateEffect.define();

// A tap gives the focus, and can end, before it moves the cursor. Redrawing for the
// old cursor meanwhile would replace the text under the finger.
const TAP_SETTLE_DELAY_MS = 50;

// Selection handles send the page no pointer events. Their drag shows as a
// series of selections that keep one end.
function isSelectionDrag(transaction) {
  const previous = transaction.startState.selection.main;
  const next = transaction.newSelection.main;
  return (
    transaction.isUserEvent('select') &&
    !transaction.isUserEvent('select.search') &&
    !previous.empty &&
    !next.empty &&
    (previous.from === next.from || previous.to === next.to)
  );
}

const revealField = StateField.define({
  create: () => ({hasFocus: false, isMouseDown: false, range: null}),

  update(value, transaction) {
    const effect = transaction.effects.find(item => item.is(setInputState));
    if (!effect && !transaction.selection && !transaction.docChanged) {
      return value;
    }
    const next = {...value, ...effect?.value};
    const isFrozen = next.isMouseDown || isSelectionDrag(transaction);
    if (isFrozen && !transaction.docChanged) {
      return next;
    }
    // A match must be visible although the find field has the focus.
    const isRevealing =
      next.hasFocus || transaction.isUserEvent('select.search');
    return {...next, range: isRevealing ? transaction.newSelection.main : null};
  },
});

const inputStatePlugin = ViewPlugin.define(view => {
  let isDestroyed = false;
  let isMouseDown = false;
  let isPointerFocusing = false;

  function dispatchInputState() {
    const previous = !isDestroyed && view.state.field(revealField);
    const hasFocus = view.root.activeElement === view.contentDOM;
    if (
      previous &&
      (previous.hasFocus !== hasFocus || previous.isMouseDown !== isMouseDown)
    ) {
      view.dispatch({effects: setInputState.of({hasFocus, isMouseDown})});
    }
  }

  // Focus can change during a view update, which allows no dispatch.
  function scheduleInputState() {
    queueMicrotask(dispatchInputState);
  }

  function scheduleAfterTap() {
    setTimeout(() => {
      reportNativeSelection();
      dispatchInputState();
    }, TAP_SETTLE_DELAY_MS);
  }

  function handlePointerDown() {
    isPointerFocusing = !view.hasFocus;
  }

  function handleFocus() {
    if (isPointerFocusing) {
      scheduleAfterTap();
    } else {
      scheduleInputState();
    }
    isPointerFocusing = false;
  }

  function handleMouseEvent(event) {
    const wasMouseDown = isMouseDown;
    isMouseDown =
      event.type === 'mousedown' && event.button === 0 && !event.ctrlKey;
    if (isMouseDown) {
      scheduleInputState();
    } else if (wasMouseDown) {
      scheduleAfterTap();
    }
  }

  const listeners = [
    [view.contentDOM, 'pointerdown', handlePointerDown],
    [view.contentDOM, 'focus', handleFocus],
    [view.contentDOM, 'blur', scheduleInputState],
    [view.contentDOM, 'mousedown', handleMouseEvent],
    [view.contentDOM, 'keydown', handleMouseEvent],
    [document, 'mouseup', handleMouseEvent],
    [document, 'dragend', handleMouseEvent],
  ];
  for (const [target, type, listener] of listeners) {
    target.addEventListener(type, listener, true);
  }
  scheduleInputState();

  return {
    destroy() {
      isDestroyed = true;
      for (const [target, type, listener] of listeners) {
        target.removeEventListener(type, listener, true);
      }
    },
  };
});

// Returns the selection range whose markup shows, or null.
export function getRevealedRange(state) {
  return state.field(revealField).range;
}

// Becomes true only after the tap that gave the focus has set its cursor.
export function hasPaneFocus(state) {
  return state.field(revealField).hasFocus;
}

export function areRangesTouching(firstRange, secondRange) {
  return firstRange.from <= secondRange.to && firstRange.to >= secondRange.from;
}

export function hasEndInside(selectionRange, {from, to}) {
  return (
    (selectionRange.from > from && selectionRange.from < to) ||
    (selectionRange.to > from && selectionRange.to < to)
  );
}

export const markupReveal = [revealField, inputStatePlugin];
