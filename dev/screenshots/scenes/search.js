function createSearchScene(name, query, expectedText, options) {
  return {
    name,
    async runSteps(app) {
      await app.waitForLibrary();
      await app.searchLibrary(query);
      await app.waitForText(expectedText);
    },
    ...options,
  };
}

function createQuickOpenScene(name, query, options) {
  return {
    name,
    async runSteps(app) {
      await app.waitForLibrary();
      await app.tapButton('Quick Open');
      await app.fillField('Sheet name', query);
    },
    ...options,
  };
}

module.exports = [
  createSearchScene('search_start', '', 'Search your library'),
  createSearchScene('search_results', 'ferry', /\d match/, {
    checksLayout: true,
  }),
  createSearchScene('search_no_results', 'zeppelin', 'No results'),
  {
    name: 'search_failure',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.addFault('queryFailure');
      await app.searchLibrary('ferry');
      await app.waitForText("Couldn't search");
    },
  },
  createQuickOpenScene('quick_open_recent', ''),
  createQuickOpenScene('quick_open_results', 'le', {checksLayout: true}),
  createQuickOpenScene('quick_open_no_results', 'zeppelin'),
];
