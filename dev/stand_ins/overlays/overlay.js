import {createRoot} from 'react-dom/client';

// Renders `element` above the app, in a React root of its own so that its events
// do not reach the app's components. Returns a function that removes it.
export function mountOverlay(element) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(element);
  return () => {
    container.remove();
    // React forbids unmounting a root while another root commits.
    queueMicrotask(() => root.unmount());
  };
}

function stopEvent(event) {
  event.preventDefault();
  event.stopPropagation();
}

// Calls `handlers[event.key]` instead of the focused element, which can be inside
// a WebView. Returns a function that stops listening.
export function interceptKeys(handlers) {
  const targets = [window, ...Array.from(window.frames)];

  function handleKeyDown(event) {
    if (Object.hasOwn(handlers, event.key)) {
      stopEvent(event);
      // A react-native-web Modal beneath the overlay closes on Escape's keyup.
      event.currentTarget.addEventListener('keyup', stopEvent, {
        capture: true,
        once: true,
      });
      handlers[event.key]();
    }
  }

  targets.forEach(target =>
    target.addEventListener('keydown', handleKeyDown, true),
  );
  return () =>
    targets.forEach(target =>
      target.removeEventListener('keydown', handleKeyDown, true),
    );
}
