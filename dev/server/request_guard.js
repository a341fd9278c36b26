const LOOPBACK_HOST_NAMES = ['127.0.0.1', 'localhost'];

// The Host check defeats DNS rebinding. The Origin and Sec-Fetch checks keep other
// pages from reading or calling the server; they may still link to it.
function isRequestAllowed({headers, socket}) {
  const {
    host,
    origin,
    'sec-fetch-site': site = 'none',
    'sec-fetch-dest': destination,
  } = headers;
  return (
    LOOPBACK_HOST_NAMES.some(name => host === `${name}:${socket.localPort}`) &&
    (origin === undefined || origin === `http://${host}`) &&
    (['none', 'same-origin'].includes(site) || destination === 'document')
  );
}

module.exports = {isRequestAllowed};
