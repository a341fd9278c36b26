// Node cannot load the ES module src/files/errors.js, so a server error carries
// its class's name, from which dev/stand_ins/error_classes.js restores the class.
function createServiceError(name, message, details = {}) {
  return Object.assign(new Error(message), {name, details});
}

module.exports = {createServiceError};
