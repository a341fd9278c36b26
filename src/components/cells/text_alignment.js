import {I18nManager, StyleSheet} from 'react-native';
import {isRightToLeft} from '../../utils/text_direction';

// True when `text` reads against the direction of the interface.
export function isCounterDirectional(text) {
  return isRightToLeft(text) !== I18nManager.getConstants().isRTL;
}

// Aligns a line of the writer's text by its own direction, as the editor does.
// React Native mirrors `left` and `right` in a right-to-left interface.
export function getAlignmentStyle(text) {
  return isCounterDirectional(text) ? styles.end : styles.start;
}

const styles = StyleSheet.create({
  start: {textAlign: 'left'},
  end: {textAlign: 'right'},
});
