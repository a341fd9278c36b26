import {observer} from 'mobx-react';
import {View} from 'react-native';
import {describeGoal, getGoalProgress} from '../../utils/goals';
import {useStore} from '../base/store_context';
import GoalBadge from './goal_badge';

// The progress of a catalog sheet's goal; nothing for a sheet without one.
function GoalIndicator({sheet, size = 26}) {
  const goal = useStore().goals.getGoal(sheet.path);
  if (goal === null) {
    return null;
  }
  const progress = getGoalProgress(goal, sheet);
  const {statusLabel, amountLabel} = describeGoal(goal, progress);
  return (
    <View accessible role="img" aria-label={`${statusLabel}: ${amountLabel}`}>
      <GoalBadge progress={progress} size={size} />
    </View>
  );
}

export default observer(GoalIndicator);
