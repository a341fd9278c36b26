// The browser fires `selectionchange` some time after a tap moves the selection.
// A view that redraws in between puts its old selection back, so timers and host
// messages call this before they dispatch a transaction.
export function reportNativeSelection() {
  document.dispatchEvent(new Event('selectionchange'));
}
