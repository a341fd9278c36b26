import {observer} from 'mobx-react';
import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_QUERY_LENGTH} from '../../files/indexing/text_folding';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useBackButton} from '../base/back_button_handler';
import Icon from '../base/icon';
import IconButton from '../base/icon_button';
import SegmentedControl from '../base/segmented_control';
import {useStore} from '../base/store_context';
import TextField from '../base/text_field';
import TextButton from '../header/text_button';

const SCOPE_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'names', label: 'Names'},
  {value: 'tags', label: 'Tags'},
  {value: 'text', label: 'Text'},
];

function SearchBar() {
  const {layout, navigation, search} = useStore();
  const inputRef = useRef(null);
  const cancelSearch = useCallback(() => {
    inputRef.current.blur();
    search.endSearch();
  }, [search]);
  useBackButton(
    search.isActive &&
      layout.isLibraryVisible &&
      navigation.currentScreenName === 'Workspace',
    cancelSearch,
  );

  function clearQuery() {
    search.setQuery('');
    inputRef.current.focus();
  }

  return (
    <View style={search.isActive && styles.activeBar}>
      <View style={[styles.row, search.isActive && styles.activeRow]}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label="Search"
            role="searchbox"
            value={search.query}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onFocus={() => search.beginSearch()}
            onChangeText={search.setQuery}
            style={styles.input}
          />
          <View style={styles.icon}>
            <Icon name="search" size={18} color="secondaryText" />
          </View>
          {search.query !== '' && (
            <IconButton
              icon="circle-x"
              label="Clear search"
              size={18}
              color="secondaryText"
              onPress={clearQuery}
              style={styles.clearButton}
            />
          )}
        </View>
        {search.isActive && (
          <TextButton label="Cancel" onPress={cancelSearch} />
        )}
      </View>
      {search.isActive && (
        <SegmentedControl
          label="Search in"
          hasEqualSegments
          options={SCOPE_OPTIONS}
          value={search.searchScope}
          onChange={search.setSearchScope}
          style={styles.scopes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  activeBar: {paddingTop: 8},
  row: {flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN},
  activeRow: {paddingRight: 4, gap: 4},
  field: {flex: 1, justifyContent: 'center'},
  input: {paddingLeft: 38, paddingRight: 40},
  icon: {position: 'absolute', left: 12, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
  scopes: {marginTop: 4, marginHorizontal: SCREEN_MARGIN},
});

export default observer(SearchBar);
