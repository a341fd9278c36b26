import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {describeGoal, getGoalProgress} from '../../utils/goals';
import Icon from '../base/icon';
import {useStore} from '../base/store_context';
import Touchable from '../base/touchable';
import GoalBadge from '../goals/goal_badge';

// Shows the goal's progress as of the last save, when the sheet has a goal.
function DashboardButton({tab}) {
  const {catalog, editor, goals} = useStore();
  const goal = goals.getGoal(tab.path);
  const sheet = goal && catalog.getSheet(tab.path);
  const progress = sheet && getGoalProgress(goal, sheet);
  const labels = progress && describeGoal(goal, progress);
  return (
    <Touchable
      aria-label="Dashboard"
      accessibilityHint={
        labels ? `${labels.statusLabel}: ${labels.amountLabel}` : undefined
      }
      disabled={tab.session.buffer === null}
      onPress={() => editor.runCommand('showDashboard')}
      style={styles.button}>
      {progress ? (
        <GoalBadge progress={progress} size={24} />
      ) : (
        <Icon name="gauge" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

export default observer(DashboardButton);
