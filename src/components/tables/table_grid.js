import {observer} from 'mobx-react';
import {memo, useEffect, useRef, useState} from 'react';
import {FlatList, ScrollView, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useStore} from '../base/store_context';
import TextField from '../base/text_field';
import {createStylesHook} from '../base/theme_context';

const ROW_HEIGHT = 46;
const CHARACTER_WIDTH = 9;
const MIN_COLUMN_LENGTH = 7;
const MAX_COLUMN_LENGTH = 32;
const CELL_PADDING = 12;

// Columns fit their text, and then share any width that is left.
function getColumnWidths(rows, availableWidth, fontScale) {
  const widths = rows[0].map((_cell, columnIndex) => {
    const length = rows.reduce(
      (longest, row) => Math.max(longest, row[columnIndex].length),
      MIN_COLUMN_LENGTH,
    );
    return (
      Math.min(length, MAX_COLUMN_LENGTH) * CHARACTER_WIDTH * fontScale +
      2 * CELL_PADDING
    );
  });
  const totalWidth = widths.reduce((sum, width) => sum + width);
  const extraWidth = Math.max(0, availableWidth - totalWidth) / widths.length;
  return widths.map(width => Math.floor(width + extraWidth));
}

const GridCell = memo(function GridCell({
  rowIndex,
  columnIndex,
  text,
  alignment,
  width,
  isActive,
}) {
  const styles = useStyles();
  const {tableEditor} = useStore();
  const fieldRef = useRef(null);
  const rowName = rowIndex === 0 ? 'Header' : `Row ${rowIndex}`;

  useEffect(() => {
    if (isActive) {
      fieldRef.current.focus();
    }
  }, [isActive]);

  return (
    <View style={[styles.cell, rowIndex === 0 && styles.headerCell, {width}]}>
      <TextField
        ref={fieldRef}
        label={`${rowName}, column ${columnIndex + 1}`}
        placeholder=""
        value={text}
        onChangeText={newText =>
          tableEditor.setCellText(rowIndex, columnIndex, newText)
        }
        onFocus={() => tableEditor.selectCell(rowIndex, columnIndex)}
        onSubmitEditing={() =>
          tableEditor.selectCell(rowIndex + 1, columnIndex)
        }
        returnKeyType="next"
        blurOnSubmit={false}
        style={[
          styles.field,
          rowIndex === 0 && styles.headerField,
          {textAlign: alignment ?? 'left'},
        ]}
      />
      {isActive && <View style={styles.activeOutline} />}
    </View>
  );
});

// A FlatList, because FlashList would recycle the focused field for another row.
function TableGrid() {
  const styles = useStyles();
  const {layout, tableEditor} = useStore();
  const {rows, alignments, activeRowIndex, activeColumnIndex} = tableEditor;
  const [viewport, setViewport] = useState(null);
  const scrollViewRef = useRef(null);
  const listRef = useRef(null);
  const animated = !layout.isMotionReduced;
  const rowHeight = Math.ceil(ROW_HEIGHT * Math.max(1, layout.fontScale));
  const availableWidth = (viewport?.width ?? 0) - 2 * SCREEN_MARGIN - 1;
  const widths = getColumnWidths(rows, availableWidth, layout.fontScale);
  const activeCellEnd = widths
    .slice(0, activeColumnIndex + 1)
    .reduce((sum, width) => sum + width);
  // The row that puts the active one near the middle of the viewport.
  const topRowIndex = Math.max(
    0,
    activeRowIndex - Math.floor((viewport?.height ?? 0) / rowHeight / 2),
  );

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, activeCellEnd - availableWidth),
      animated,
    });
  }, [activeCellEnd, animated, availableWidth]);
  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: topRowIndex * rowHeight,
      animated,
    });
  }, [animated, topRowIndex, rowHeight]);

  const renderRow = ({item: row, index: rowIndex}) => (
    <View style={[styles.row, {height: rowHeight}]}>
      {row.map((text, columnIndex) => (
        <GridCell
          key={columnIndex}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          text={text}
          alignment={alignments[columnIndex]}
          width={widths[columnIndex]}
          isActive={
            rowIndex === activeRowIndex && columnIndex === activeColumnIndex
          }
        />
      ))}
    </View>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="tableGrid"
      horizontal
      keyboardShouldPersistTaps="always"
      onLayout={event => setViewport(event.nativeEvent.layout)}
      contentContainerStyle={styles.content}>
      {viewport !== null && (
        <FlatList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(_row, rowIndex) => String(rowIndex)}
          getItemLayout={(_rows, index) => ({
            index,
            length: rowHeight,
            offset: index * rowHeight,
          })}
          initialScrollIndex={topRowIndex}
          initialNumToRender={20}
          windowSize={5}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.rows}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {paddingHorizontal: SCREEN_MARGIN},
  rows: {paddingBottom: SCREEN_MARGIN},
  row: {
    flexDirection: 'row',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  cell: {
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  headerCell: {borderTopWidth: 1, backgroundColor: colors.code},
  field: {
    flex: 1,
    paddingHorizontal: CELL_PADDING,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
  headerField: {fontWeight: '600'},
  activeOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));

export default observer(TableGrid);
