import {observer} from 'mobx-react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  getCollectionKey,
  listFixedRows,
  listTreeRows,
} from '../../stores/browsing/collections';
import {SCREEN_MARGIN} from '../../theme/metrics';
import CardSegment from '../base/card_segment';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import CollectionCell from '../cells/collection_cell';
import {getCollectionMenu} from './item_menus';

function createRowItems(rows) {
  return rows.map((row, index) => ({
    key: getCollectionKey(row.collection),
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

function listItems({browser, catalog, deletedSheets}) {
  const groupRows = listTreeRows(
    'group',
    catalog.groupTree,
    browser.expansions,
  );
  const tagRows = listTreeRows('tag', catalog.tagTree, browser.expansions);
  // The index of an earlier launch gives counts before the first listing ends.
  const isContentKnown = catalog.hasListed || catalog.sheetPaths.length > 0;
  const fixedRows = listFixedRows({
    all: isContentKnown ? catalog.sheetPaths.length : null,
    pinned: isContentKnown ? browser.pinnedCount : null,
    deleted: deletedSheets.count,
  });
  if (!isContentKnown) {
    return createRowItems(fixedRows);
  }
  return [
    ...createRowItems(fixedRows),
    {
      key: 'groups',
      title: 'Groups',
      hint: groupRows.length === 0 && 'Subfolders appear here as groups.',
    },
    ...createRowItems(groupRows),
    {
      key: 'tags',
      title: 'Tags',
      hint: tagRows.length === 0 && 'Type #idea in a sheet to tag it.',
    },
    ...createRowItems(tagRows),
  ];
}

// The fixed collections, the group tree and the tag tree. An action sheet passes
// its own `ListComponent`, and a `closeList` that is awaited before each action.
function CollectionList({
  ListComponent = FlatList,
  hasCards = false,
  closeList,
}) {
  const store = useStore();
  const insets = useSafeAreaInsets();
  const {browser, organizer} = store;
  const selectedKey = getCollectionKey(browser.collection);

  async function runAction(action) {
    await closeList?.();
    action();
  }

  function getRowMenu({collection, node}) {
    return getCollectionMenu(store, collection.kind, node).map(items =>
      items.map(item => ({...item, onSelect: () => runAction(item.onSelect)})),
    );
  }

  function renderHeading({key, title, hint}) {
    return (
      <View style={!hasCards && styles.plainHeading}>
        <View style={styles.heading}>
          <SectionTitle style={styles.title}>{title}</SectionTitle>
          {key === 'groups' && (
            <IconButton
              icon="plus"
              label="New group"
              size={18}
              onPress={() => runAction(() => organizer.promptForNewGroup(''))}
            />
          )}
        </View>
        {hint && (
          <Label variant="excerpt" color="secondaryText" style={styles.hint}>
            {hint}
          </Label>
        )}
      </View>
    );
  }

  function renderRow({key, row, isFirst, isLast}) {
    const cell = (
      <CollectionCell
        row={row}
        isSelected={key === selectedKey}
        menuSections={row.node && getRowMenu(row)}
        onSelect={() => {
          browser.selectCollection(row.collection);
          closeList?.();
        }}
        onToggle={() => browser.setExpanded(row.collection, !row.isExpanded)}
      />
    );
    return hasCards ? (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {cell}
      </CardSegment>
    ) : (
      cell
    );
  }

  return (
    <ListComponent
      data={listItems(store)}
      renderItem={({item}) =>
        item.row ? renderRow(item) : renderHeading(item)
      }
      initialNumToRender={24}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        hasCards ? styles.cardContent : styles.plainContent,
        {paddingBottom: insets.bottom + SCREEN_MARGIN},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cardContent: {paddingHorizontal: SCREEN_MARGIN},
  plainContent: {paddingLeft: 2},
  plainHeading: {paddingLeft: 12},
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    marginBottom: -4,
  },
  title: {flex: 1, paddingTop: 8, paddingBottom: 8},
  hint: {paddingHorizontal: 4, paddingBottom: 4},
});

export default observer(CollectionList);
