import {useMemo} from 'react';
import {View} from 'react-native';
import {
  listComparisonRows,
  listTextRows,
} from '../../files/comparison/text_rows';
import {CARD_RADIUS} from '../../theme/metrics';
import Label from '../base/label';
import LoadingState from '../base/loading_state';
import {createStylesHook} from '../base/theme_context';
import Passage from './passage';
import RowList, {CollapsedLabel} from './row_list';

function renderRow(row) {
  return row.kind === 'collapsed' ? (
    <CollapsedLabel row={row} />
  ) : (
    <Passage row={row} mode="merged" />
  );
}

function TextRows({text, laterText}) {
  const styles = useStyles();
  const isComparing = laterText !== null;
  const rows = useMemo(() => {
    if (!isComparing) {
      return listTextRows(text);
    }
    return text === laterText ? [] : listComparisonRows(text, laterText);
  }, [text, laterText, isComparing]);
  if (rows.length === 0) {
    return (
      <Label variant="body" color="secondaryText" style={styles.note}>
        {isComparing ? 'Nothing has changed since.' : 'There is no text.'}
      </Label>
    );
  }
  return (
    <RowList
      key={isComparing}
      rows={rows}
      renderRow={renderRow}
      contentContainerStyle={styles.content}
    />
  );
}

// Shows `text`, or the changes from it to `laterText`. A null `text` is loading.
export default function TextCard({text, laterText = null}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {text === null ? (
        <LoadingState message="Loading…" />
      ) : (
        <TextRows text={text} laterText={laterText} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  content: {padding: 16},
  note: {padding: 16, textAlign: 'center'},
}));
