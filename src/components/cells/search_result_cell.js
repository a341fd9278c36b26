import {observer} from 'mobx-react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {formatCount, formatGroupPath} from '../../utils/formatting';
import HighlightedText from '../base/highlighted_text';
import {useStore} from '../base/store_context';
import CardCaption from './card_caption';
import ListCard, {CARD_GAP} from './list_card';
import {getAlignmentStyle} from './text_alignment';

function SearchResultCell({result}) {
  const {browser, library, search} = useStore();
  const {sheet, nameRanges, snippet, matchedTags, matchCount} = result;
  const details = [formatGroupPath(sheet.groupPath, library.name)];
  if (matchCount > 0) {
    details.push(formatCount(matchCount, 'match', 'matches'));
  }

  function openResult() {
    Keyboard.dismiss();
    search.openResult(result);
  }

  return (
    <View style={styles.cell}>
      <ListCard
        aria-label={sheet.name}
        accessibilityHint={[snippet.text, ...details].join(', ')}
        isSelected={browser.highlightedPath === sheet.path}
        onPress={openResult}>
        <HighlightedText
          variant="rowTitle"
          numberOfLines={2}
          text={sheet.name}
          ranges={nameRanges}
          style={getAlignmentStyle(sheet.name)}
        />
        {snippet.text !== '' && (
          <HighlightedText
            variant="excerpt"
            color="secondaryText"
            numberOfLines={2}
            style={getAlignmentStyle(snippet.text)}
            {...snippet}
          />
        )}
        <CardCaption details={details} tags={matchedTags} />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({cell: {paddingBottom: CARD_GAP}});

export default observer(SearchResultCell);
