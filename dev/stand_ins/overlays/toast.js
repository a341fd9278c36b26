import {getAppAppearance} from './appearance';
import {mountOverlay} from './overlay';

const TOAST_DURATION_MS = 3000;

let visibleToast = null;

function hideToast() {
  clearTimeout(visibleToast?.timer);
  visibleToast?.removeOverlay();
  visibleToast = null;
}

export function showToast(message) {
  hideToast();
  visibleToast = {
    timer: setTimeout(hideToast, TOAST_DURATION_MS),
    removeOverlay: mountOverlay(
      <div
        className="system-surface system-toast"
        data-appearance={getAppAppearance()}
        role="status">
        {message}
      </div>,
    ),
  };
}
