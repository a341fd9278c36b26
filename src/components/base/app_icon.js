import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import appIconSvg from '../../../generated/app_icon';

export default function AppIcon({size}) {
  return (
    <View
      aria-hidden
      style={[styles.mask, {width: size, borderRadius: size * 0.225}]}>
      <SvgXml xml={appIconSvg} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({mask: {aspectRatio: 1, overflow: 'hidden'}});
