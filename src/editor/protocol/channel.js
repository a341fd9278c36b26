// One end of the bridge between the host and the editor page.
//
// `postText` delivers a string to the other end. `handlers` maps a message type
// to a function of its payload; a request is answered with that function's result.
export function createChannel({postText, handlers}) {
  const pendingRequests = new Map();
  let nextRequestId = 1;
  let isClosed = false;

  function postEnvelope(envelope) {
    if (!isClosed) {
      postText(JSON.stringify(envelope));
    }
  }

  function settleRequest({responseId, result, errorMessage}) {
    const {resolve, reject} = pendingRequests.get(responseId);
    pendingRequests.delete(responseId);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  }

  async function answerRequest({requestId, type, payload}) {
    try {
      const result = await handlers[type](payload);
      postEnvelope({responseId: requestId, result});
    } catch (error) {
      const errorMessage = `Request failed: type=${type} cause=${error.message}`;
      postEnvelope({responseId: requestId, errorMessage});
    }
  }

  return {
    sendMessage(type, payload = {}) {
      postEnvelope({type, payload});
    },

    sendRequest(type, payload = {}) {
      if (isClosed) {
        return Promise.reject(new Error(`Channel is closed: type=${type}`));
      }
      const requestId = nextRequestId++;
      return new Promise((resolve, reject) => {
        pendingRequests.set(requestId, {resolve, reject});
        postEnvelope({requestId, type, payload});
      });
    },

    receiveText(text) {
      if (isClosed) {
        return;
      }
      const envelope = JSON.parse(text);
      if (envelope.responseId !== undefined) {
        settleRequest(envelope);
      } else if (envelope.requestId !== undefined) {
        answerRequest(envelope);
      } else {
        handlers[envelope.type](envelope.payload);
      }
    },

    // Rejects unanswered requests: the other end no longer exists.
    closeChannel() {
      isClosed = true;
      for (const [requestId, {reject}] of pendingRequests) {
        reject(new Error(`Channel closed: requestId=${requestId}`));
      }
      pendingRequests.clear();
    },
  };
}
