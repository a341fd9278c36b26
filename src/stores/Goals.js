import {flow} from 'mobx-state-tree';
import {deleteGoal, loadGoals, saveGoal} from '../database/goals';
import LibraryScoped from './models/LibraryScoped';

const Goals = LibraryScoped.named('Goals')
  .volatile(() => ({goalsByPath: new Map()}))
  .views(self => ({
    getGoal(path) {
      return self.goalsByPath.get(path) ?? null;
    },
  }))
  .actions(self => ({
    openScope() {
      return self.reloadGoals();
    },

    reloadGoals: flow(function* () {
      self.goalsByPath = yield loadGoals(self.scope);
    }),

    // A null `goal` removes the sheet's goal. Resolves to whether it was stored.
    setGoal: flow(function* (path, goal) {
      try {
        yield goal === null
          ? deleteGoal(self.scope, path)
          : saveGoal(self.scope, path, goal);
        yield self.reloadGoals();
        return true;
      } catch (error) {
        self.root.reportError(error);
        return false;
      }
    }),
  }));

export default Goals;
