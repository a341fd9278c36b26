const TAB_SIZE = 4;

// The width of `indentation` in columns.
function measureIndentation(indentation) {
  return indentation.includes('\t')
    ? [...indentation].reduce(
        (column, character) =>
          column + (character === '\t' ? TAB_SIZE - (column % TAB_SIZE) : 1),
        0,
      )
    : indentation.length;
}

function addLine(state, from, to, indentation) {
  state.bMarks.push(from);
  state.eMarks.push(to);
  state.tShift.push(indentation.length);
  state.sCount.push(measureIndentation(indentation));
  state.bsCount.push(0);
}

// markdown-it finds the lines of its block state a character at a time, which is
// half of block parsing without a JIT. This state fills the same tables by line.
export function installBlockState({block}) {
  block.State = class extends block.State {
    constructor(source, ...otherArguments) {
      super('', ...otherArguments);
      const tables = {
        bMarks: [],
        eMarks: [],
        tShift: [],
        sCount: [],
        bsCount: [],
      };
      Object.assign(this, {src: source, ...tables});
      let from = 0;
      for (const line of source.split('\n')) {
        const isIndented = line[0] === ' ' || line[0] === '\t';
        const indentation = isIndented ? /^[ \t]+/.exec(line)[0] : '';
        // Blank text after the last line break is no line.
        if (from + indentation.length < source.length) {
          addLine(this, from, from + line.length, indentation);
        }
        from += line.length + 1;
      }
      this.lineMax = this.bMarks.length;
      // The rules may read one line past the last.
      addLine(this, source.length, source.length, '');
    }
  };
}
