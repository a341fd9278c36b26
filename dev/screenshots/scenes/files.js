// Files that scenes add to the library.
const LONG_NAME =
  'A very long account of the winter in which the ferry did not run and nobody came';
const LONG_GROUP_NAME = 'Correspondence with the Northern Lighthouse Board';
const LONG_TAG = '#correspondence/northern-lighthouse-board/unanswered';

function createNumberedSheets(count) {
  return Object.fromEntries(
    Array.from({length: count}, (_, index) => [
      `Logbook/Day ${index + 1}.md`,
      'Wind west, fresh. Lamp lit at dusk. #logbook\n',
    ]),
  );
}

function createLongNameFiles() {
  return {
    [`${LONG_GROUP_NAME}/Drafts/Second thoughts/${LONG_NAME}.md`]: `# ${LONG_NAME}\n\nLlanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch was the last stop. [[Marit]] ${LONG_TAG}\n`,
    '灯台への道.md':
      '# 灯台への道\n\nフェリーは六時に出て、七時には島は霧の中の噂にすぎなかった。\n',
    'طريق المنارة.md':
      '# طريق المنارة\n\nغادرت العبّارة في السادسة، وفي السابعة لم تكن الجزيرة سوى إشاعة في الضباب.\n',
  };
}

function createHugeSheet() {
  const paragraph = 'The tide came in and the tide went out. '.repeat(25);
  const chapter = `${paragraph}\n\n`.repeat(20);
  const chapters = Array.from(
    {length: 25},
    (_, index) => `## Chapter ${index + 1}\n\n${chapter}`,
  );
  return {'The whole book.md': chapters.join('')};
}

function createProblemFiles() {
  return {
    'Ideas (conflicted copy 2027-01-02 030405).md':
      '# Ideas\n\nA keeper who logs only the weather.\n',
    'Notes in the cloud.md': 'Written on another device.\n',
    'Every draft.md': Buffer.alloc(12 * 1000 * 1000, 'tide '),
    'Old letter.md': Buffer.from('Dear Signe, the café is closed.\n', 'latin1'),
  };
}

module.exports = {
  LONG_GROUP_NAME,
  LONG_NAME,
  createHugeSheet,
  createLongNameFiles,
  createNumberedSheets,
  createProblemFiles,
};
