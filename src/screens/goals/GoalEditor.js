import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Banner from '../../components/base/banner';
import Button from '../../components/base/button';
import HomeBarSpacer from '../../components/base/home_bar_spacer';
import ModalScreen from '../../components/base/modal_screen';
import SegmentedControl from '../../components/base/segmented_control';
import {useStore} from '../../components/base/store_context';
import DeadlineCard from '../../components/goals/deadline_card';
import GoalPreview from '../../components/goals/goal_preview';
import TargetCard from '../../components/goals/target_card';
import CloseButton from '../../components/header/close_button';
import TextButton from '../../components/header/text_button';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {formatNumber} from '../../utils/formatting';
import {GOAL_MODE_LABELS, parseTarget} from '../../utils/goals';

const MODE_OPTIONS = Object.entries(GOAL_MODE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

function createDraft(goal) {
  return goal === null
    ? {kind: 'words', mode: 'atLeast', deadline: null, targetText: ''}
    : {...goal, targetText: formatNumber(goal.target)};
}

// Opens above the Dashboard, whose counts it uses.
function GoalEditorScreen({route}) {
  const {dashboard, goals, navigation} = useStore();
  const {path} = route.params;
  const [savedGoal] = useState(() => goals.getGoal(path));
  const [draft, setDraft] = useState(() => createDraft(savedGoal));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const {targetText, kind, mode, deadline} = draft;
  const {target, problem} = parseTarget(targetText);
  const goal = {kind, mode, target, deadline};
  const updateDraft = changes => setDraft({...draft, ...changes});

  async function storeGoal(newGoal) {
    if (await goals.setGoal(path, newGoal)) {
      navigation.closeScreen('GoalEditor');
    } else {
      setHasFailed(true);
    }
  }

  function submitDraft() {
    setWasSubmitted(true);
    if (problem === undefined) {
      storeGoal(goal);
    }
  }

  return (
    <ModalScreen
      title="Goal"
      leading={<CloseButton label="Cancel" />}
      trailing={<TextButton label="Save" isPrimary onPress={submitDraft} />}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        {hasFailed && (
          <Banner
            title="Couldn't save the goal"
            message="Check that the device has free space, and try again."
          />
        )}
        {dashboard.analysis && (
          <GoalPreview goal={goal} counts={dashboard.analysis} />
        )}
        <SegmentedControl
          label="Mode"
          hasEqualSegments
          options={MODE_OPTIONS}
          value={mode}
          onChange={value => updateDraft({mode: value})}
          style={styles.modes}
        />
        <TargetCard
          targetText={targetText}
          kind={kind}
          problem={wasSubmitted ? problem : undefined}
          onChange={updateDraft}
          onSubmit={() => setWasSubmitted(true)}
        />
        <DeadlineCard
          deadline={deadline}
          onChange={value => updateDraft({deadline: value})}
        />
        {savedGoal !== null && (
          <Button
            label="Remove Goal"
            variant="destructive"
            onPress={() => storeGoal(null)}
          />
        )}
        <HomeBarSpacer />
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 16, padding: SCREEN_MARGIN},
  modes: {marginBottom: -8},
});

export default observer(GoalEditorScreen);
