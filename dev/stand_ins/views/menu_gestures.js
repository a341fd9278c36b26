const LONG_PRESS_DURATION_MS = 450;
const MAX_PRESS_DISTANCE = 10;

// Each function calls `openMenu(anchorRectangle)` until `signal` is aborted.

export function listenForTap(element, openMenu, signal) {
  element.addEventListener(
    'click',
    event => {
      event.stopPropagation();
      openMenu(element.getBoundingClientRect());
    },
    {capture: true, signal},
  );
}

export function listenForLongPress(element, openMenu, signal) {
  const options = {capture: true, signal};
  let hasOpenedMenu = false;
  let pressController = null;

  function cancelPress() {
    pressController?.abort();
  }

  function openAtPointer({clientX, clientY}) {
    cancelPress();
    hasOpenedMenu = true;
    openMenu(new DOMRect(clientX, clientY, 0, 0));
  }

  function startPress(downEvent) {
    cancelPress();
    hasOpenedMenu = false;
    pressController = new AbortController();
    const pressOptions = {capture: true, signal: pressController.signal};
    const timer = setTimeout(openAtPointer, LONG_PRESS_DURATION_MS, downEvent);

    function cancelPressIfMoved({clientX, clientY}) {
      if (
        Math.hypot(clientX - downEvent.clientX, clientY - downEvent.clientY) >
        MAX_PRESS_DISTANCE
      ) {
        cancelPress();
      }
    }

    pressController.signal.addEventListener('abort', () => clearTimeout(timer));
    window.addEventListener('pointermove', cancelPressIfMoved, pressOptions);
    window.addEventListener('pointerup', cancelPress, pressOptions);
    window.addEventListener('pointercancel', cancelPress, pressOptions);
  }

  function replaceContextMenu(event) {
    event.preventDefault();
    openAtPointer(event);
  }

  // A click from the keyboard has detail 0 and never ends a long press.
  function blockClickAfterLongPress(event) {
    if (hasOpenedMenu && event.detail > 0) {
      event.stopPropagation();
    }
  }

  element.addEventListener('pointerdown', startPress, options);
  element.addEventListener('contextmenu', replaceContextMenu, options);
  element.addEventListener('click', blockClickAfterLongPress, options);
  signal.addEventListener('abort', cancelPress);
}
