module.exports = [
  {
    name: 'welcome',
    startsAtLaunch: true,
    checksLayout: true,
    runSteps: app => app.waitForText('A folder is your library'),
  },
  {
    name: 'welcome_access_denied',
    faults: ['accessDenied'],
    runSteps: app => app.waitForText("Can't open this folder"),
  },
  {
    name: 'welcome_unsupported',
    faults: ['unsupportedDirectory'],
    runSteps: app => app.waitForText("can't save in this folder"),
  },
  {
    name: 'launch_loading',
    startsAtLaunch: true,
    faults: ['stalledDatabase'],
    runSteps: app => app.waitForText('Opening your library'),
  },
  {
    name: 'launch_database_failure',
    startsAtLaunch: true,
    checksLayout: true,
    faults: ['databaseFailure'],
    runSteps: app => app.waitForText("can't open its database"),
  },
  {
    name: 'crash',
    faults: ['renderFailure'],
    runSteps: app => app.waitForText('Something went wrong'),
  },
];
