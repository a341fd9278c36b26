import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {describeGoal, getGoalProgress} from '../../utils/goals';
import Card from '../base/card';
import Icon from '../base/icon';
import Label from '../base/label';
import Row from '../base/row';
import {useStore} from '../base/store_context';
import Touchable from '../base/touchable';
import GoalBadge from '../goals/goal_badge';
import GoalStatus from '../goals/goal_status';

function GoalSummary({goal, counts, onPress}) {
  const progress = getGoalProgress(goal, counts);
  const labels = describeGoal(goal, progress);
  const detailLabel = labels.dailyLabel ?? labels.remainderLabel;
  const summary = [
    labels.amountLabel,
    labels.statusLabel,
    labels.termsLabel,
    detailLabel,
  ];
  return (
    <Touchable
      aria-label="Goal"
      aria-valuetext={summary.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.summary}>
      <GoalBadge progress={progress} size={52} />
      <View style={styles.labels}>
        <Label variant="rowTitle">{labels.amountLabel}</Label>
        <Label variant="caption" color="secondaryText">
          {labels.termsLabel}
        </Label>
        <Label variant="caption" color="secondaryText">
          <GoalStatus progress={progress}>{labels.statusLabel}</GoalStatus>
          {detailLabel === null ? '' : ` · ${detailLabel}`}
        </Label>
      </View>
      <Icon name="chevron-right" size={18} color="secondaryText" />
    </Touchable>
  );
}

function GoalCard({path, counts}) {
  const {goals, navigation} = useStore();
  const goal = goals.getGoal(path);
  const openEditor = () => navigation.openScreen('GoalEditor', {path});
  return (
    <Card>
      {goal === null ? (
        <Row
          aria-label="Set a Goal"
          icon="target"
          title="Set a Goal"
          subtitle="A length to aim for, and a deadline"
          trailingIcon="chevron-right"
          onPress={openEditor}
          style={styles.emptyRow}
        />
      ) : (
        <GoalSummary goal={goal} counts={counts} onPress={openEditor} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 16, padding: 14},
  labels: {flex: 1, gap: 2},
  emptyRow: {paddingVertical: 4},
});

export default observer(GoalCard);
