import fastCheck from 'fast-check';
import {formatTable, parseTable} from '../../src/markdown/tables';

function reformatLines(lines) {
  return formatTable(parseTable(lines.join('\n'))).split('\n');
}

it('parses rows without outer pipes', () => {
  expect(parseTable('a | b | c | d\n- | - | - | -\n1 || 3').rows).toEqual([
    ['a', 'b', 'c', 'd'],
    ['1', '', '3', ''],
  ]);
});

it('parses the alignment of each column', () => {
  expect(parseTable('|a|b|c|d|\n|:--|:-:|--:|-|').alignments).toEqual([
    'left',
    'center',
    'right',
    null,
  ]);
});

it('keeps wiki link labels, escaped pipes and extra cells', () => {
  expect(
    reformatLines([
      '|a|b|',
      '|-|-|',
      '| [[Plan|the plan]] | 7 |',
      '| x\\|y | 2 | extra |',
    ]),
  ).toEqual([
    '| a                  | b   |       |',
    '| ------------------ | --- | ----- |',
    '| [[Plan\\|the plan]] | 7   |       |',
    '| x\\|y               | 2   | extra |',
  ]);
});

it('aligns pipes by display width', () => {
  const rows = [['Oslo'], ['東京'], ['e\u0301']];

  expect(formatTable({rows, alignments: ['right']})).toBe(
    '| Oslo |\n| ---: |\n| 東京 |\n|    e\u0301 |',
  );
});

it.each([
  ['> ', '> '],
  ['- ', '  '],
  ['> 10. ', '>     '],
])('keeps the prefix %j on added rows', (headerPrefix, bodyPrefix) => {
  const table = parseTable(`${headerPrefix}|a|\n${bodyPrefix}|-|`);

  expect(formatTable({...table, rows: [...table.rows, ['b']]})).toBe(
    `${headerPrefix}| a   |\n${bodyPrefix}| --- |\n${bodyPrefix}| b   |`,
  );
});

it('writes a line break in a cell as <br>', () => {
  expect(formatTable({rows: [['a\nb']]})).toBe('| a<br>b |\n| ------ |');
});

it('reads back any cells that it writes', () => {
  const cell = fastCheck
    .array(
      fastCheck.constantFrom(
        'a',
        '|',
        '\\',
        '[[',
        ']]',
        '`',
        '猫',
        ' ',
        '>',
        '-',
      ),
    )
    .map(parts => parts.join('').trim());
  const table = fastCheck.array(fastCheck.tuple(cell, cell, cell), {
    minLength: 1,
  });

  fastCheck.assert(
    fastCheck.property(table, rows => {
      expect(parseTable(formatTable({rows})).rows).toEqual(rows);
    }),
    {seed: 1, numRuns: 200},
  );
});
