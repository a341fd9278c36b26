// Lets touches, rendering and bridge messages run between slices of long work.
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
