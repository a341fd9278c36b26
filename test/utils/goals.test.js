import {
  describeGoal,
  getGoalProgress,
  parseTarget,
} from '../../src/utils/goals';

function createGoal(fields) {
  return {
    kind: 'words',
    mode: 'atLeast',
    target: 100,
    deadline: null,
    ...fields,
  };
}

function describeWordCount(fields, wordCount) {
  const goal = createGoal(fields);
  return describeGoal(goal, getGoalProgress(goal, {wordCount}));
}

// Tuesday, one minute before local midnight.
beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 12, 23, 59)}));
afterEach(() => jest.useRealTimers());

describe('parseTarget', () => {
  it.each([
    ['1', 1],
    [' 2,000 ', 2000],
    ['2 000', 2000],
    ['2.000', 2000],
    ['２０００', 2000],
    ['1,000,000', 1000000],
  ])('parses "%s" as %i', (text, target) => {
    expect(parseTarget(text)).toEqual({target});
  });

  it.each(['', '0', '-5', '1.5', '2,00', '1e3', '12a', '1000001', '1,000.000'])(
    'refuses "%s"',
    text => {
      expect(parseTarget(text)).toEqual({
        problem: 'Enter a whole number from 1 to 1,000,000',
      });
    },
  );
});

describe('getGoalProgress', () => {
  it.each([
    ['atLeast', 100, 99, 'under'],
    ['atLeast', 100, 100, 'met'],
    ['atLeast', 100, 500, 'met'],
    ['atMost', 100, 0, 'met'],
    ['atMost', 100, 100, 'met'],
    ['atMost', 100, 101, 'over'],
    ['about', 100, 89, 'under'],
    ['about', 100, 90, 'met'],
    ['about', 100, 110, 'met'],
    ['about', 100, 111, 'over'],
    ['about', 15, 13, 'under'],
    ['about', 15, 16, 'met'],
  ])('classifies %s %i at %i as %s', (mode, target, wordCount, status) => {
    const progress = getGoalProgress(createGoal({mode, target}), {wordCount});

    expect(progress.status).toBe(status);
  });

  it('counts characters for a "chars" goal', () => {
    const counts = {wordCount: 20, charCount: 120};

    expect(getGoalProgress(createGoal({kind: 'chars'}), counts).value).toBe(
      120,
    );
  });

  it.each([
    ['2027-01-11', 50, true],
    ['2027-01-11', 100, false],
    ['2027-01-12', 50, false],
    [null, 50, false],
  ])(
    'with deadline %s at %i words has isOverdue=%s',
    (deadline, wordCount, isOverdue) => {
      expect(
        getGoalProgress(createGoal({deadline}), {wordCount}),
      ).toMatchObject({isOverdue});
    },
  );

  it.each([
    ['2027-01-12', 50, 50],
    ['2027-01-15', 50, 13],
    ['2027-01-15', 100, null],
    ['2027-01-11', 50, null],
    [null, 50, null],
  ])(
    'with deadline %s at %i words has dailyCount=%s',
    (deadline, wordCount, dailyCount) => {
      expect(
        getGoalProgress(createGoal({deadline}), {wordCount}),
      ).toMatchObject({dailyCount});
    },
  );
});

describe('describeGoal', () => {
  it('describes a goal in progress', () => {
    const fields = {target: 2000, deadline: '2027-01-15'};

    expect(describeWordCount(fields, 1284)).toEqual({
      amountLabel: '1,284 of 2,000 words',
      percentLabel: '64%',
      termsLabel: 'At least · due Friday',
      statusLabel: 'Not met',
      remainderLabel: '716 to go',
      dailyLabel: '179 words a day to finish',
    });
  });

  it('stays under 100% until the target is reached', () => {
    expect(describeWordCount({target: 2000}, 1999).percentLabel).toBe('99%');
  });

  it.each([
    ['2027-01-02', 'At least · was due 2 January'],
    ['2027-01-11', 'At least · was due yesterday'],
    ['2027-01-12', 'At least · due today'],
    ['2027-01-13', 'At least · due tomorrow'],
    ['2027-01-19', 'At least · due 19 January'],
    ['2028-03-01', 'At least · due 1 March 2028'],
  ])('formats the deadline %s as "%s"', (deadline, termsLabel) => {
    expect(describeWordCount({deadline}, 0).termsLabel).toBe(termsLabel);
  });
});
