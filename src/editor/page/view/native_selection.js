// The browser fires `selectionchange` some time after a tap moves the selection.
// A view that redraws in between puts its old selection back, so a transaction
// that does not come from an input event calls this first.
export function reportNativeSelection() {
  document.dispatchEvent(new Event('selectionchange'));
}
