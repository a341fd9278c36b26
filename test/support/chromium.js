const {launchChromium} = require('../../dev/server/chromium');

module.exports = {launchChromium};
