import {observer} from 'mobx-react';
import {useRef} from 'react';
import {ScrollView, Text, View} from 'react-native';
import {EXPORT_STYLES} from '../../export/styles/export_styles';
import {PAPER_COLOR} from '../../export/styles/page_layout';
import {getParagraphStyles} from '../../export/styles/paragraph_styles';
import {FONTS} from '../../theme/fonts';
import {
  CARD_RADIUS,
  MAX_BAR_FONT_SCALE,
  SCREEN_MARGIN,
} from '../../theme/metrics';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import Touchable from '../base/touchable';

const TILE_WIDTH = 64;
const TILE_GAP = 6;

// Each tile shows the style's second-level heading, where the styles differ most.
const TILES = Object.values(EXPORT_STYLES).map(style => {
  const {font, color, isBold, isUppercase} = getParagraphStyles(style).Heading2;
  const {nativeRegular, nativeBold = nativeRegular} = FONTS[font.fontId];
  return {
    id: style.id,
    label: style.label,
    sampleText: isUppercase ? 'AA' : 'Aa',
    sampleStyle: {
      color,
      fontSize: 22,
      fontFamily: isBold ? nativeBold : nativeRegular,
    },
  };
});

function StyleTile({tile, isSelected, isInGrid, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={tile.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isInGrid && styles.gridTile]}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.paper}>
          <Text allowFontScaling={false} style={tile.sampleStyle}>
            {tile.sampleText}
          </Text>
        </View>
      </View>
      <Label
        variant={isSelected ? 'captionTitle' : 'caption'}
        color={isSelected ? 'accent' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {tile.label}
      </Label>
    </Touchable>
  );
}

// A row that scrolls sideways, or with `isGrid` rows that wrap.
function StylePicker({isGrid}) {
  const styles = useStyles();
  const {settings} = useStore();
  const scrollRef = useRef(null);
  const tiles = (
    <View
      role="radiogroup"
      aria-label="Style"
      style={[styles.tiles, isGrid && styles.grid]}>
      {TILES.map(tile => (
        <StyleTile
          key={tile.id}
          tile={tile}
          isInGrid={isGrid}
          isSelected={tile.id === settings.exportStyle}
          onPress={() => settings.updateSettings({exportStyle: tile.id})}
        />
      ))}
    </View>
  );

  function revealSelectedTile({nativeEvent}) {
    const index = TILES.findIndex(tile => tile.id === settings.exportStyle);
    const tileEnd = (index + 2) * (TILE_WIDTH + TILE_GAP) + SCREEN_MARGIN;
    scrollRef.current?.scrollTo({
      x: Math.max(tileEnd - nativeEvent.layout.width, 0),
      animated: false,
    });
  }

  return isGrid ? (
    tiles
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={revealSelectedTile}
      style={styles.row}>
      {tiles}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexGrow: 0, flexShrink: 0},
  tiles: {
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingHorizontal: SCREEN_MARGIN - 4,
  },
  grid: {flexWrap: 'wrap', rowGap: 12, columnGap: 0},
  gridTile: {minWidth: '25%'},
  tile: {minWidth: TILE_WIDTH, alignItems: 'center', gap: 2},
  ring: {
    width: TILE_WIDTH,
    height: 72,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CARD_RADIUS + 2,
  },
  selectedRing: {borderColor: colors.accent},
  paper: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CARD_RADIUS - 2,
    backgroundColor: PAPER_COLOR,
  },
}));

export default observer(StylePicker);
