import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import Label from '../base/label';

// The one-line heading of a bar of fixed height.
export default function BarTitle({style, children}) {
  return (
    <Label
      role="heading"
      variant="header"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={style}>
      {children}
    </Label>
  );
}
