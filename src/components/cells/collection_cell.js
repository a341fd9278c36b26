import {StyleSheet, View} from 'react-native';
import {formatCount, formatNumber} from '../../utils/formatting';
import Icon from '../base/icon';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import Menu from '../base/menu';
import Touchable from '../base/touchable';
import {getMenuTargetProps} from '../library/item_menus';

const INDENT_WIDTH = 20;
// Deeper rows would leave no width for their names.
const MAX_INDENT_DEPTH = 5;

// A row of the group and tag trees. `menuSections` opens on a long press.
export default function CollectionCell({
  row,
  isSelected,
  menuSections,
  onSelect,
  onToggle,
}) {
  const {title, label, icon, depth, sheetCount, hasChildren, isExpanded} = row;
  const paddingLeft = 14 + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  const hasCount = sheetCount !== null;
  const button = (
    <Touchable
      aria-label={
        hasCount ? `${label}, ${formatCount(sheetCount, 'sheet')}` : label
      }
      aria-selected={isSelected}
      onPress={onSelect}
      style={[styles.button, {paddingLeft}, !hasChildren && styles.leaf]}
      {...(menuSections && getMenuTargetProps(menuSections))}>
      <Icon name={icon} size={20} />
      <Label
        variant={isSelected ? 'rowTitle' : 'row'}
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={2}
        style={styles.fill}>
        {title}
      </Label>
      {hasCount && (
        <Label variant="excerpt" color="secondaryText">
          {formatNumber(sheetCount)}
        </Label>
      )}
    </Touchable>
  );
  return (
    <View style={styles.cell}>
      <View style={styles.fill}>
        {menuSections ? (
          <Menu sections={menuSections} opensOnLongPress>
            {button}
          </Menu>
        ) : (
          button
        )}
      </View>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${label}`}
          size={16}
          color="secondaryText"
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  button: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  leaf: {paddingRight: 44},
});
