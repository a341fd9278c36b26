import {observer} from 'mobx-react';
import {useStore} from '../../components/base/store_context';
import GroupPicker from '../../components/organizer/group_picker';
import TaskProgress from '../../components/organizer/task_progress';

// With a `path`, where to move it; without, the progress of the organizer's task.
function MoveScreen({route}) {
  const {organizer} = useStore();
  const {path} = route.params;
  return path === undefined ? (
    <TaskProgress task={organizer.task} />
  ) : (
    <GroupPicker path={path} />
  );
}

export default observer(MoveScreen);
