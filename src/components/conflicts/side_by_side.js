import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {listComparisonRows} from '../../files/comparison/text_rows';
import {CARD_RADIUS, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {formatTimestamp} from '../../utils/formatting';
import Label from '../base/label';
import {createStylesHook} from '../base/theme_context';
import Passage from '../comparison/passage';
import RowList, {CollapsedLabel} from '../comparison/row_list';

export const COLUMN_GAP = 8;

const SIDES = [
  {id: 'mine', name: 'Mine', mode: 'old'},
  {id: 'theirs', name: 'Theirs', mode: 'new'},
];

function Columns({renderSide, style, cellStyle}) {
  const styles = useStyles();
  return (
    <View style={[styles.columns, style]}>
      {SIDES.map(side => (
        <View key={side.id} style={[styles.cell, cellStyle]}>
          {renderSide?.(side)}
        </View>
      ))}
    </View>
  );
}

function SideHeader({name, modifiedAt}) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Label
        role="heading"
        variant="rowTitle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {name}
      </Label>
      <Label
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatTimestamp(modifiedAt)}
      </Label>
    </View>
  );
}

// One list draws both columns, so that matching passages stay level.
export default function SideBySide({conflict, isNarrow}) {
  const styles = useStyles();
  const {mine, theirs} = conflict;
  const rows = useMemo(
    () => listComparisonRows(mine.text, theirs.text),
    [mine.text, theirs.text],
  );
  const renderRow = row => (
    <Columns
      renderSide={({name, mode}) =>
        row.kind === 'collapsed' ? (
          <CollapsedLabel row={row} />
        ) : (
          <Passage row={row} mode={mode} isNarrow={isNarrow} sideName={name} />
        )
      }
    />
  );
  return (
    <View style={styles.container}>
      <Columns style={StyleSheet.absoluteFill} cellStyle={styles.card} />
      <Columns
        renderSide={({id, name}) => (
          <SideHeader name={name} modifiedAt={conflict[id].modifiedAt} />
        )}
      />
      <RowList
        rows={rows}
        renderRow={renderRow}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {flex: 1},
  columns: {flexDirection: 'row', gap: COLUMN_GAP},
  cell: {flex: 1, paddingHorizontal: 14},
  card: {borderRadius: CARD_RADIUS, backgroundColor: colors.card},
  header: {
    flexGrow: 1,
    gap: 2,
    paddingTop: 12,
    paddingBottom: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: {paddingVertical: 8},
}));
