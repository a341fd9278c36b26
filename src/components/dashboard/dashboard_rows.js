// The rows of the Dashboard's sections.
import {View} from 'react-native';
import {getSheetName} from '../../utils/paths';
import HighlightedText from '../base/highlighted_text';
import Label from '../base/label';
import Row from '../base/row';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import Touchable from '../base/touchable';
import {findLabelRanges} from './label_ranges';

const INDENT_WIDTH = 16;

export function HeadingRow({heading, depth, isCurrent}) {
  const styles = useStyles();
  const {dashboard} = useStore();
  return (
    <Touchable
      aria-selected={isCurrent}
      onPress={() => dashboard.revealHeading(heading)}
      style={styles.heading}>
      {isCurrent && <View style={styles.currentMark} />}
      <Label
        variant={depth === 0 ? 'rowTitle' : 'row'}
        color={isCurrent ? 'accent' : 'text'}
        numberOfLines={2}
        style={{marginLeft: depth * INDENT_WIDTH}}>
        {heading.text || 'Untitled heading'}
      </Label>
    </Touchable>
  );
}

export function TagChips({tags}) {
  const styles = useStyles();
  const {dashboard} = useStore();
  return (
    <View style={styles.chips}>
      {tags.map(tag => (
        <Touchable
          key={tag}
          onPress={() => dashboard.showTag(tag)}
          style={styles.chipTarget}>
          <View style={styles.chip}>
            <Label variant="excerpt" color="accent" style={styles.chipLabel}>
              #{tag}
            </Label>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function LinkRow({outgoingLink}) {
  const {dashboard} = useStore();
  const {name, path} = outgoingLink;
  const openLink = () => dashboard.openLink(outgoingLink);
  return path === null ? (
    <Row
      aria-label={`Create sheet ${name}`}
      icon="circle-dashed"
      iconColor="secondaryText"
      color="secondaryText"
      title={name}
      onPress={openLink}>
      <Label variant="caption" color="accent">
        Create sheet
      </Label>
    </Row>
  ) : (
    <Row
      aria-label={`Open ${name}`}
      icon="arrow-up-right"
      title={name}
      onPress={openLink}
    />
  );
}

export function BacklinkRow({backlink}) {
  const styles = useStyles();
  const {dashboard} = useStore();
  const name = getSheetName(backlink.fromPath);
  return (
    <Touchable
      aria-label={`Backlink from ${name}`}
      aria-valuetext={backlink.context}
      onPress={() => dashboard.openBacklink(backlink)}
      style={styles.backlink}>
      <Label variant="rowTitle" numberOfLines={2}>
        {name}
      </Label>
      <HighlightedText
        variant="excerpt"
        color="secondaryText"
        text={backlink.context}
        ranges={findLabelRanges(backlink)}
      />
    </Touchable>
  );
}

export function ActionRow({label, onPress}) {
  return <Row title={label} color="accent" onPress={onPress} />;
}

export function NoteRow({message}) {
  const styles = useStyles();
  return (
    <Label variant="excerpt" color="secondaryText" style={styles.note}>
      {message}
    </Label>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  currentMark: {
    position: 'absolute',
    top: 12,
    bottom: 12,
    left: 0,
    width: 3,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.accent,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -6,
  },
  chipTarget: {maxWidth: '100%', justifyContent: 'center'},
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    backgroundColor: colors.field,
  },
  chipLabel: {fontWeight: '500'},
  backlink: {gap: 4, paddingHorizontal: 14, paddingVertical: 12},
  note: {padding: 14},
}));
