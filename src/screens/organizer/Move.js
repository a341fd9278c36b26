import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Banner from '../../components/base/banner';
import Button from '../../components/base/button';
import CardSegment from '../../components/base/card_segment';
import Label from '../../components/base/label';
import {ModalFooter} from '../../components/base/modal_body';
import ModalScreen from '../../components/base/modal_screen';
import Row from '../../components/base/row';
import SectionTitle from '../../components/base/section_title';
import {useStore} from '../../components/base/store_context';
import CloseButton from '../../components/header/close_button';
import TextButton from '../../components/header/text_button';
import {flattenTree} from '../../files/indexing/trees';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {formatGroupPath} from '../../utils/formatting';
import {getParentPath} from '../../utils/paths';

const INDENT_WIDTH = 20;
// Deeper groups show their parent's path instead of indenting further.
const MAX_INDENT_LEVEL = 5;

function GroupRow({group, isCurrent, isSelected, onPress}) {
  const level = group.depth + 1;
  const parentLabel =
    level > MAX_INDENT_LEVEL ? formatGroupPath(group.parentPath) : undefined;
  return (
    <Row
      role="radio"
      aria-label={formatGroupPath(group.path, group.name)}
      aria-checked={isSelected}
      icon={group.path === '' ? 'book-open' : 'folder'}
      title={group.name}
      subtitle={parentLabel}
      trailingIcon={isSelected ? 'check' : undefined}
      onPress={onPress}
      style={{
        paddingLeft: 14 + Math.min(level, MAX_INDENT_LEVEL) * INDENT_WIDTH,
      }}>
      {isCurrent && (
        <Label variant="caption" color="secondaryText">
          Current
        </Label>
      )}
    </Row>
  );
}

// Chooses the group that the sheet or group at `path` moves to.
function MoveScreen({navigation, route}) {
  const {path} = route.params;
  const {catalog, library, organizer} = useStore();
  const currentPath = getParentPath(path);
  const [selectedPath, setSelectedPath] = useState(currentPath);
  const [problem, setProblem] = useState(null);
  const [isChecking, setIsChecking] = useState(false);
  const isOffered = group => group.path !== path;
  const groups = [
    {path: '', name: library.name, depth: -1},
    ...flattenTree(catalog.groupTree, isOffered).filter(isOffered),
  ];

  function selectGroup(groupPath) {
    setSelectedPath(groupPath);
    setProblem(null);
  }

  async function createGroup() {
    const groupPath = await organizer.promptForNewGroup(selectedPath);
    if (groupPath !== null) {
      selectGroup(groupPath);
    }
  }

  async function submitGroup() {
    setIsChecking(true);
    const newProblem = await organizer.checkDestination(path, selectedPath);
    setProblem(newProblem);
    setIsChecking(false);
    // The user may have cancelled during a slow check.
    if (newProblem === null && navigation.isFocused()) {
      navigation.goBack();
      organizer.moveToGroup(path, selectedPath);
    }
  }

  const renderGroup = ({item, index}) => (
    <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
      <GroupRow
        group={item}
        isCurrent={item.path === currentPath}
        isSelected={item.path === selectedPath}
        onPress={() => selectGroup(item.path)}
      />
    </CardSegment>
  );

  return (
    <ModalScreen
      title="Choose a Group"
      leading={<CloseButton label="Cancel" />}
      trailing={
        <TextButton
          label="Move"
          isPrimary
          disabled={selectedPath === currentPath || isChecking}
          onPress={submitGroup}
        />
      }>
      {problem !== null && (
        <Banner
          title={problem}
          message="Choose another group, or rename it first."
          style={styles.banner}
        />
      )}
      <FlashList
        data={groups}
        renderItem={renderGroup}
        keyExtractor={group => `/${group.path}`}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <SectionTitle style={styles.title}>
            Move “{organizer.getItemName(path)}” to
          </SectionTitle>
        }
      />
      <ModalFooter>
        <Button
          label="New group"
          icon="folder-plus"
          variant="secondary"
          onPress={createGroup}
        />
      </ModalFooter>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginBottom: 8},
  list: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16},
  title: {paddingTop: 8},
});

export default observer(MoveScreen);
