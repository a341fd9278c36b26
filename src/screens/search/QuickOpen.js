import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {ScrollView, View} from 'react-native';
import Icon from '../../components/base/icon';
import IconButton from '../../components/base/icon_button';
import Label from '../../components/base/label';
import Overlay from '../../components/base/overlay';
import SectionTitle from '../../components/base/section_title';
import {useStore} from '../../components/base/store_context';
import TextField from '../../components/base/text_field';
import {createStylesHook} from '../../components/base/theme_context';
import QuickOpenCell from '../../components/cells/quick_open_cell';
import {MAX_QUERY_LENGTH} from '../../files/indexing/text_folding';
import {formatGroupPath} from '../../utils/formatting';

function QuickOpenScreen() {
  const styles = useStyles();
  const {library, navigation, search} = useStore();
  const [query, setQuery] = useState('');
  const matches = search.listQuickOpenMatches(query);
  const hasQuery = query.trim() !== '';

  useEffect(() => {
    search.loadRecentPaths();
  }, [search]);

  function openTopMatch() {
    if (matches.length > 0) {
      search.openQuickOpenMatch(matches[0].sheet.path);
    }
  }

  return (
    <Overlay label="Quick Open" isTopAligned panelStyle={styles.panel}>
      <View style={styles.header}>
        <Icon name="zap" size={20} />
        <TextField
          label="Sheet name"
          placeholder="Open a sheet by name"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={setQuery}
          onSubmitEditing={openTopMatch}
          style={styles.input}
        />
        <IconButton
          icon="x"
          label="Close"
          size={18}
          color="secondaryText"
          onPress={() => navigation.closeScreen('QuickOpen')}
        />
      </View>
      <ScrollView
        key={query}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}>
        {!hasQuery && matches.length > 0 && (
          <SectionTitle style={styles.title}>Recent</SectionTitle>
        )}
        {matches.map(({sheet, ranges}, index) => (
          <QuickOpenCell
            key={sheet.path}
            name={sheet.name}
            ranges={ranges}
            groupLabel={formatGroupPath(sheet.groupPath, library.name)}
            isDefault={index === 0}
            onPress={() => search.openQuickOpenMatch(sheet.path)}
          />
        ))}
        {matches.length === 0 && (
          <Label variant="body" color="secondaryText" style={styles.message}>
            {hasQuery
              ? `No sheet has a name like “${query.trim()}”. Try fewer letters.`
              : 'Your other sheets will appear here.'}
          </Label>
        )}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {maxWidth: 560, maxHeight: 520},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  input: {flex: 1, minHeight: 54, fontSize: 17, backgroundColor: colors.card},
  list: {padding: 8},
  title: {paddingTop: 4, paddingBottom: 6, paddingHorizontal: 10},
  message: {padding: 20, textAlign: 'center'},
}));

export default observer(QuickOpenScreen);
