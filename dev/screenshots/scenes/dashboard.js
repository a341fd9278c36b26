const dayjs = require('dayjs');
const {createHugeSheet} = require('./files');

function formatDeadline(dayOffset) {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

const UNMET_GOAL = {target: 500, deadline: formatDeadline(4)};

function createGoalScene(name, goal, options) {
  return {
    name,
    async runSteps(app) {
      await app.openSheet();
      await app.saveGoal(goal);
    },
    ...options,
  };
}

module.exports = [
  {
    name: 'dashboard_empty',
    createFiles: () => ({'Chapter five.md': ''}),
    async runSteps(app) {
      await app.openSheet('Chapter five');
      await app.tapButton('Dashboard');
      await app.waitForText('No sheet links here');
    },
  },
  {
    name: 'dashboard_huge_counts',
    createFiles: createHugeSheet,
    async runSteps(app) {
      await app.openSheet('The whole book');
      await app.saveGoal({target: 1000000, deadline: formatDeadline(400)});
    },
  },
  {
    name: 'dashboard_links',
    async runSteps(app) {
      await app.openSheet();
      await app.tapButton('Dashboard');
      await app.getControl('button', /^Backlink from/).scrollIntoViewIfNeeded();
    },
  },
  createGoalScene('dashboard_goal_unmet', UNMET_GOAL, {checksLayout: true}),
  createGoalScene('dashboard_goal_met', {target: 300}),
  createGoalScene('dashboard_goal_over_limit', {target: 250, mode: 'At most'}),
  {
    name: 'dashboard_goal_overdue',
    async runSteps(app) {
      await app.openSheet();
      await app.saveGoal(UNMET_GOAL);
      await app.tapButton('Done');
      await app.page.clock.setSystemTime(dayjs().add(7, 'day').toDate());
      await app.tapButton('Dashboard');
      await app.waitForText('Overdue');
    },
  },
  {
    name: 'goal_editor',
    checksLayout: true,
    async runSteps(app) {
      await app.openSheet();
      await app.saveGoal(UNMET_GOAL);
      await app.tapButton('Goal');
      await app.waitForText('Remove Goal');
    },
  },
  {
    name: 'goal_editor_invalid',
    async runSteps(app) {
      await app.openSheet();
      await app.enterGoal({target: ''});
      await app.tapButton('Save');
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'goals_in_library',
    async runSteps(app) {
      const goalsBySheetName = {
        'A slow morning': {target: 20, mode: 'At most'},
        'Field notes, north shore': {target: 50},
        'The Lighthouse Road': UNMET_GOAL,
      };
      for (const [name, goal] of Object.entries(goalsBySheetName)) {
        await app.openSheet(name);
        await app.saveGoal(goal);
        await app.tapButton('Done');
        await app.showLibrary();
      }
    },
  },
];
