const fs = require('node:fs');

// The `flagStorage` service on one JSON file.
function createDiskFlagStorage(filePath) {
  const flags = new Map(
    fs.existsSync(filePath)
      ? Object.entries(JSON.parse(fs.readFileSync(filePath, 'utf8')))
      : [],
  );

  return {
    getItem: async key => flags.get(key) ?? null,

    async setItem(key, value) {
      flags.set(key, value);
      fs.writeFileSync(
        `${filePath}.tmp`,
        JSON.stringify(Object.fromEntries(flags)),
      );
      fs.renameSync(`${filePath}.tmp`, filePath);
    },
  };
}

module.exports = {createDiskFlagStorage};
