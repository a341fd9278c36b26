import {decode, encode} from '@msgpack/msgpack';
import {restoreErrorClass} from './error_classes';

// The page's end of dev/server/service_socket.js. One socket keeps calls in order.
export function connectToServer({onDisconnect}) {
  const socket = new WebSocket(`ws://${location.host}/`);
  const changeListeners = new Set();
  const pendingCalls = new Map();
  const unsentMessages = [];
  let nextCallId = 1;

  function createDisconnectionError() {
    return new Error(`Preview server is disconnected: host=${location.host}`);
  }

  function settleCall({callId, result, error}) {
    const {resolve, reject} = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (error) {
      reject(restoreErrorClass(error));
    } else {
      resolve(result);
    }
  }

  function callServer(service, method, parameters) {
    return new Promise((resolve, reject) => {
      if (socket.readyState > WebSocket.OPEN) {
        throw createDisconnectionError();
      }
      const callId = nextCallId++;
      const message = encode(
        {callId, service, method, parameters},
        {ignoreUndefined: true},
      );
      pendingCalls.set(callId, {resolve, reject});
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(message);
      } else {
        unsentMessages.push(message);
      }
    });
  }

  socket.binaryType = 'arraybuffer';
  socket.addEventListener('open', () => {
    unsentMessages.splice(0).forEach(message => socket.send(message));
  });
  socket.addEventListener('message', ({data}) => {
    const message = decode(data);
    if (message.event === 'libraryChanged') {
      changeListeners.forEach(listener => listener());
    } else {
      settleCall(message);
    }
  });
  socket.addEventListener('close', () => {
    pendingCalls.forEach(({reject}) => reject(createDisconnectionError()));
    pendingCalls.clear();
    onDisconnect();
  });

  return {
    // Returns an object whose `methods` call those of the server's `service`.
    bindMethods: (service, methods) =>
      Object.fromEntries(
        methods.map(method => [
          method,
          (...parameters) => callServer(service, method, parameters),
        ]),
      ),

    watchLibrary(listener) {
      changeListeners.add(listener);
      return () => {
        changeListeners.delete(listener);
      };
    },
  };
}
