const UNAVAILABLE_CODES = ['EACCES', 'ELOOP', 'ENOENT', 'ENOTDIR', 'EPERM'];

// Another process can remove or lock a path between any two calls.
function readIfAvailable(readValue) {
  try {
    return readValue();
  } catch (error) {
    if (UNAVAILABLE_CODES.includes(error.code)) {
      return undefined;
    }
    throw error;
  }
}

module.exports = {readIfAvailable};
