import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {formatCount, formatNumber} from '../../utils/formatting';
import {useAnnouncement} from '../base/announcement';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import TextField from '../base/text_field';
import TextButton from '../header/text_button';
import ToolbarFrame from '../keyboard/toolbar_frame';

const ONE_ROW_MIN_WIDTH = 600;
const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  blurOnSubmit: false,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

function formatMatches({query, matchCount, matchIndex}) {
  if (query === '') {
    return '';
  }
  if (matchCount === 0) {
    return 'No matches';
  }
  return matchIndex === -1
    ? formatCount(matchCount, 'match', 'matches')
    : `${formatNumber(matchIndex + 1)} of ${formatNumber(matchCount)}`;
}

function FindBar({isReadOnly}) {
  const {find, layout} = useStore();
  const isOneRow = layout.documentWidth >= ONE_ROW_MIN_WIDTH;
  const queryFieldRef = useRef(null);
  const matchesText = formatMatches(find);
  const hasNoMatch = find.matchCount === 0;
  useAnnouncement(matchesText);
  useEffect(() => queryFieldRef.current.focus(), [find.focusRequestCount]);

  const renderToggle = (field, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      color="text"
      isSelected={find[field]}
      onPress={() => find.updateFields({[field]: !find[field]})}
    />
  );

  const controls = (
    <>
      {!isReadOnly && renderToggle('isReplaceShown', 'replace', 'Show replace')}
      {renderToggle('isCaseSensitive', 'case-sensitive', 'Match case')}
      {renderToggle('isWholeWord', 'whole-word', 'Whole words')}
      <Label
        variant="excerpt"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.matches}>
        {matchesText}
      </Label>
      <IconButton
        icon="chevron-up"
        label="Previous match"
        disabled={hasNoMatch}
        onPress={() => find.findPrevious()}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        disabled={hasNoMatch}
        onPress={() => find.findNext()}
      />
    </>
  );

  return (
    <ToolbarFrame label="Find and Replace" style={styles.bar}>
      <View style={styles.row}>
        <TextField
          ref={queryFieldRef}
          label="Find"
          value={find.query}
          onChangeText={query => find.updateFields({query})}
          onSubmitEditing={() => find.findNext()}
          returnKeyType="search"
          selectTextOnFocus
          style={styles.field}
          {...LITERAL_INPUT_PROPS}
        />
        {isOneRow && controls}
        <TextButton label="Done" isPrimary onPress={find.closeFind} />
      </View>
      {!isOneRow && <View style={styles.row}>{controls}</View>}
      {find.isReplaceShown && !isReadOnly && (
        <View style={styles.row}>
          <TextField
            label="Replace with"
            value={find.replacement}
            onChangeText={replacement => find.updateFields({replacement})}
            onSubmitEditing={() => find.replaceMatch()}
            style={styles.field}
            {...LITERAL_INPUT_PROPS}
          />
          <TextButton
            label="Replace"
            disabled={hasNoMatch}
            onPress={find.replaceMatch}
          />
          <TextButton
            label="All"
            aria-label="Replace all"
            disabled={hasNoMatch}
            onPress={find.replaceAllMatches}
          />
        </View>
      )}
    </ToolbarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 4,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 4,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 2},
  field: {flex: 2, marginRight: 4},
  matches: {flex: 1, textAlign: 'right'},
});

export default observer(FindBar);
