const {generateSources} = require('../../scripts/generate_sources');

module.exports = async () => generateSources();
