import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';
import {useAnnouncement} from '../base/announcement';
import Button from '../base/button';
import EmptyState from '../base/empty_state';
import HomeBarSpacer from '../base/home_bar_spacer';
import LoadingState from '../base/loading_state';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import SearchResultCell from '../cells/search_result_cell';

const SCOPE_DESCRIPTIONS = {
  all: 'names, tags and text',
  names: 'sheet names',
  tags: 'tags',
  text: 'the text of your sheets',
};

function renderResult({item}) {
  return <SearchResultCell result={item} />;
}

function ResultList({response, onEndReached}) {
  const {query, searchScope, results, hasMore} = response;
  const listRef = useRef(null);
  const count = formatCount(results.length, 'sheet');
  const title = hasMore ? `More than ${count}` : count;
  useAnnouncement(title);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query, searchScope]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={result => result.sheet.path}
      renderItem={renderResult}
      ListHeaderComponent={
        <SectionTitle style={styles.title}>{title}</SectionTitle>
      }
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={HomeBarSpacer}
    />
  );
}

function SearchResults() {
  const {catalog, search} = useStore();
  const {response, searchScope} = search;
  const scopeDescription = SCOPE_DESCRIPTIONS[searchScope];

  if (!search.hasQuery) {
    return (
      <EmptyState
        icon="search"
        title="Search your library"
        message={`Type any part of a word to look in ${scopeDescription}.`}
      />
    );
  }
  if (search.hasFailed) {
    return (
      <EmptyState
        icon="triangle-alert"
        title="Couldn't search"
        message="Your sheets aren't affected.">
        <Button label="Try Again" onPress={() => search.updateResults()} />
      </EmptyState>
    );
  }
  if (response.results.length > 0) {
    return (
      <ResultList
        response={response}
        onEndReached={() => search.loadMoreResults()}
      />
    );
  }
  if (response.query.trim() === '') {
    return <LoadingState message="Searching…" />;
  }
  const advice =
    catalog.indexProgress === null
      ? 'Try fewer words or another spelling.'
      : 'Some sheets are still being read.';
  return (
    <EmptyState
      icon="search-x"
      title="No results"
      message={`Nothing in ${scopeDescription} matches “${response.query.trim()}”. ${advice}`}>
      {searchScope !== 'all' && (
        <Button
          label="Search All"
          variant="secondary"
          onPress={() => search.setSearchScope('all')}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  title: {paddingTop: 12},
});

export default observer(SearchResults);
