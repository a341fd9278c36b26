import {StyleSheet, View} from 'react-native';
import Icon from './icon';
import Label from './label';
import Touchable from './touchable';

// A row of a Card. `children` go at its trailing end, after `value`.
export default function Row({
  title,
  titleStyle,
  subtitle,
  value,
  icon,
  color = 'text',
  iconColor = 'accent',
  trailingIcon,
  onPress,
  style,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, style]}
      {...containerProps}>
      {icon && <Icon name={icon} size={20} color={iconColor} />}
      <View style={styles.titles}>
        <Label color={color} numberOfLines={2} style={titleStyle}>
          {title}
        </Label>
        {subtitle ? (
          <Label variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Label>
        ) : null}
      </View>
      {value === undefined ? null : (
        <Label color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </Label>
      )}
      {children}
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          size={18}
          color={trailingIcon === 'check' ? 'accent' : 'secondaryText'}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
  },
  titles: {flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 8},
  value: {flexShrink: 1, textAlign: 'right'},
});
