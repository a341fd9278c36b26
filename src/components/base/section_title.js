import {StyleSheet} from 'react-native';
import Label from './label';

export default function SectionTitle({children, style}) {
  return (
    <Label
      role="heading"
      variant="captionTitle"
      color="secondaryText"
      style={[styles.title, style]}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  title: {paddingTop: 20, paddingBottom: 8, paddingHorizontal: 4},
});
