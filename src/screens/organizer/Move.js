import GroupPicker from '../../components/organizer/group_picker';

export default function MoveScreen({route}) {
  return <GroupPicker path={route.params.path} />;
}
