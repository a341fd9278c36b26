import {Facet} from '@codemirror/state';
import {ViewPlugin} from '@codemirror/view';

const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 500;

function findTapAction(view, target) {
  const targets = view.state.facet(tapTarget);
  const element = target.closest?.(targets.map(item => item.selector).join());
  if (!element) {
    return null;
  }
  const {handleTap} = targets.find(item => element.matches(item.selector));
  return () => handleTap(view, element);
}

// A tap on a target must not place the cursor or raise the keyboard. That takes
// cancelling `touchend` for a finger and `mousedown` for a pointer.
const tapPlugin = ViewPlugin.define(view => {
  let touchStart = null;

  function runTapAction(event) {
    const runAction = findTapAction(view, event.target);
    if (runAction) {
      event.preventDefault();
      runAction();
    }
  }

  const listeners = Object.entries({
    touchstart({touches, timeStamp}) {
      const {clientX, clientY} = touches[0];
      touchStart = touches.length === 1 ? {clientX, clientY, timeStamp} : null;
    },
    touchend(event) {
      if (!touchStart || !event.cancelable) {
        return;
      }
      const {clientX, clientY} = event.changedTouches[0];
      const distance = Math.hypot(
        clientX - touchStart.clientX,
        clientY - touchStart.clientY,
      );
      const duration = event.timeStamp - touchStart.timeStamp;
      if (distance <= MAX_TAP_DISTANCE && duration <= MAX_TAP_DURATION_MS) {
        runTapAction(event);
      }
    },
    mousedown(event) {
      if (findTapAction(view, event.target)) {
        event.preventDefault();
      }
    },
    click: runTapAction,
  });
  for (const [type, listener] of listeners) {
    const passive = type === 'touchstart';
    view.contentDOM.addEventListener(type, listener, {capture: true, passive});
  }

  return {
    destroy() {
      for (const [type, listener] of listeners) {
        view.contentDOM.removeEventListener(type, listener, {capture: true});
      }
    },
  };
});

// {selector, handleTap(view, element)}. The innermost matching element wins.
export const tapTarget = Facet.define({enables: tapPlugin});
