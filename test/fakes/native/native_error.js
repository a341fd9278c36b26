// What a native module's rejection looks like in JavaScript.
export function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}
