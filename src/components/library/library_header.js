import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {showCollections} from '../action_sheets/collections_sheet';
import Icon from '../base/icon';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import MenuButton from '../base/menu_button';
import {useIsWindowShort} from '../base/short_window';
import {useStore} from '../base/store_context';
import Touchable from '../base/touchable';
import BackButton from '../header/back_button';
import BarTitle from '../header/bar_title';
import {getCollectionMenu} from './item_menus';
import NewSheetButton from './new_sheet_button';
import SettingsButton from './settings_button';

const SORT_OPTIONS = [
  {sortOrder: 'modified', label: 'Date Modified', symbol: 'clock'},
  {sortOrder: 'name', label: 'Name', symbol: 'textformat'},
  {sortOrder: 'created', label: 'Date Created', symbol: 'calendar'},
];

const ListButtons = observer(function ListButtons() {
  const {browser, navigation} = useStore();
  const sortItems = SORT_OPTIONS.map(({sortOrder, ...item}) => ({
    ...item,
    isChecked: sortOrder === browser.sortOrder,
    onSelect: () => browser.setSortOrder(sortOrder),
  }));
  const refreshItem = {
    label: 'Refresh List',
    symbol: 'arrow.clockwise',
    onSelect: () => browser.refreshLibrary(),
  };
  return (
    <>
      <IconButton
        icon="zap"
        label="Quick Open"
        onPress={() => navigation.openScreen('QuickOpen')}
      />
      <MenuButton
        icon="arrow-up-down"
        label="Sort"
        title="Sort by"
        sections={[sortItems, [refreshItem]]}
      />
    </>
  );
});

const CollectionMenuButton = observer(function CollectionMenuButton() {
  const store = useStore();
  const {collection, selectedNode} = store.browser;
  return selectedNode ? (
    <MenuButton
      icon="ellipsis"
      label={collection.kind === 'tag' ? 'Tag actions' : 'Group actions'}
      sections={getCollectionMenu(store, collection.kind, selectedNode)}
    />
  ) : null;
});

const TitleButton = observer(function TitleButton({variant}) {
  const {browser} = useStore();
  return (
    <View style={styles.titleFrame}>
      <Touchable
        aria-label={`Showing ${browser.title}`}
        accessibilityHint="Opens groups and tags"
        onPress={showCollections}
        style={styles.titleButton}>
        <Label
          variant={variant}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}>
          {browser.title}
        </Label>
        <View>
          <Icon name="chevron-down" size={20} />
        </View>
      </Touchable>
    </View>
  );
});

function LibraryHeader({hasSheets}) {
  const {browser, layout, organizer} = useStore();
  const {collection, parentCollection} = browser;
  const hasTitleRow = !useIsWindowShort();
  const canHoldGroups = ['all', 'group'].includes(collection.kind);
  const newSheetButton = layout.isTablet && hasSheets && <NewSheetButton />;

  if (layout.hasTreeColumn) {
    return (
      <View style={styles.bar}>
        <BarTitle style={styles.titleFrame}>{browser.title}</BarTitle>
        <CollectionMenuButton />
        {hasSheets && <ListButtons />}
        {newSheetButton}
      </View>
    );
  }

  const renderTitle = variant => (
    <>
      <TitleButton variant={variant} />
      <CollectionMenuButton />
    </>
  );
  return (
    <>
      <View style={styles.bar}>
        {parentCollection === null ? (
          <SettingsButton />
        ) : (
          <BackButton
            label="Up one level"
            onPress={() => browser.selectParentCollection()}
          />
        )}
        {hasTitleRow ? <View style={styles.spacer} /> : renderTitle('headline')}
        {hasSheets && <ListButtons />}
        {canHoldGroups && (
          <IconButton
            icon="folder-plus"
            label="New group"
            onPress={() =>
              organizer.promptForNewGroup(browser.currentGroupPath)
            }
          />
        )}
        {newSheetButton}
      </View>
      {hasTitleRow && (
        <View style={styles.titleRow}>{renderTitle('title')}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  spacer: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -4,
    paddingHorizontal: 4,
    paddingBottom: 8,
  },
  titleFrame: {flex: 1, alignItems: 'flex-start', paddingLeft: 14},
  titleButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  title: {flexShrink: 1},
});

export default observer(LibraryHeader);
