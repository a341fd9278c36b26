import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {expandRows} from '../../files/comparison/text_rows';
import {formatCount} from '../../utils/formatting';
import Label from '../base/label';
import Touchable from '../base/touchable';

function describeCollapsedRow({lineCount}) {
  return `${formatCount(lineCount, 'line is', 'lines are')} the same`;
}

export function CollapsedLabel({row}) {
  return (
    <Label variant="caption" color="secondaryText" style={styles.label}>
      {describeCollapsedRow(row)}
    </Label>
  );
}

// A virtualized list of the rows of text_rows.js. A collapsed row expands on a tap.
export default function RowList({rows, renderRow, ...listProps}) {
  const [expandedKeys, setExpandedKeys] = useState([]);
  const shownRows = useMemo(
    () => expandRows(rows, expandedKeys),
    [rows, expandedKeys],
  );
  const renderItem = ({item: row}) =>
    row.kind === 'collapsed' ? (
      <Touchable
        aria-label={describeCollapsedRow(row)}
        accessibilityHint="Shows these lines"
        onPress={() => setExpandedKeys(keys => [...keys, row.key])}
        style={styles.collapsed}>
        {renderRow(row)}
      </Touchable>
    ) : (
      renderRow(row)
    );
  return (
    <FlashList
      data={shownRows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  collapsed: {justifyContent: 'center'},
  label: {textAlign: 'center'},
});
