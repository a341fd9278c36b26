import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {formatCount, formatDay, formatTime} from '../../utils/formatting';
import Card from '../base/card';
import Icon from '../base/icon';
import Label from '../base/label';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import Touchable from '../base/touchable';

const REASON_LABELS = {
  interval: 'While writing',
  manual: 'Saved by you',
  restore: 'Before a restore',
  conflict: 'From a conflict',
};
const CHECK_SIZE = 18;

function groupByDay(versions) {
  const versionsByDay = new Map();
  for (const version of versions) {
    const day = formatDay(version.createdAt);
    versionsByDay.set(day, [...(versionsByDay.get(day) ?? []), version]);
  }
  return [...versionsByDay];
}

const VersionRow = observer(function VersionRow({version}) {
  const {versions} = useStore();
  const isSelected = version.id === versions.selectedId;
  const time = formatTime(version.createdAt);
  const reason = REASON_LABELS[version.reason];
  const wordCount =
    version.wordCount === null ? null : formatCount(version.wordCount, 'word');
  return (
    <Touchable
      aria-label={[time, reason, wordCount].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => versions.selectVersion(version.id)}
      style={styles.row}>
      <View style={styles.titles}>
        <Label variant="rowTitle">{time}</Label>
        <Label variant="caption" color="secondaryText">
          {reason}
        </Label>
      </View>
      <Label variant="caption" color="secondaryText" style={styles.wordCount}>
        {wordCount ?? 'Counting…'}
      </Label>
      <View style={styles.check}>
        {isSelected && <Icon name="check" size={CHECK_SIZE} />}
      </View>
    </Touchable>
  );
});

function VersionList({style}) {
  const {versions} = useStore();
  return (
    <ScrollView style={[styles.list, style]}>
      {groupByDay(versions.versions).map(([day, dayVersions], dayIndex) => (
        <View key={day}>
          <SectionTitle style={dayIndex === 0 && styles.firstTitle}>
            {day}
          </SectionTitle>
          <Card>
            {dayVersions.map(version => (
              <VersionRow key={version.id} version={version} />
            ))}
          </Card>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {borderRadius: CARD_RADIUS},
  firstTitle: {paddingTop: 4},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  titles: {flex: 1},
  wordCount: {flexShrink: 1, textAlign: 'right'},
  check: {width: CHECK_SIZE},
});

export default observer(VersionList);
