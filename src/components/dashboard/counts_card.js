import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatCount, formatNumber} from '../../utils/formatting';
import Card from '../base/card';
import Label from '../base/label';
import Row from '../base/row';
import {useStore} from '../base/store_context';

const DIGIT_WIDTH = 12;
// The longest label is as wide as this many digits.
const MIN_VALUE_LENGTH = 6;
const FORM_SHEET_WIDTH = 560;
const ROW_INSET = 44;

function formatMinutes(minuteCount) {
  const hourCount = Math.floor(minuteCount / 60);
  const minutes = `${minuteCount % 60} min`;
  return hourCount === 0 ? minutes : `${hourCount} h ${minutes}`;
}

function Statistic({value, label, width}) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.statistic, {width}]}>
      <Label variant="header" style={styles.value}>
        {value}
      </Label>
      <Label variant="caption" color="secondaryText">
        {label}
      </Label>
    </View>
  );
}

// A novel's numbers, large text or a narrow window take two rows of two.
function canFitOneRow(values, {isTablet, windowWidth, fontScale}) {
  const length = Math.max(
    MIN_VALUE_LENGTH,
    ...values.map(value => value.length),
  );
  const rowWidth = (isTablet ? FORM_SHEET_WIDTH : windowWidth) - ROW_INSET;
  return values.length * length * DIGIT_WIDTH * fontScale <= rowWidth;
}

function CountsCard({analysis}) {
  const {dashboard, layout} = useStore();
  const {readingMinutes, selectionAnalysis} = dashboard;
  const statistics = {
    Words: formatNumber(analysis.wordCount),
    Characters: formatNumber(analysis.charCount),
    Sentences: formatNumber(analysis.sentenceCount),
    Reading: formatMinutes(readingMinutes),
  };
  const width = canFitOneRow(Object.values(statistics), layout) ? '25%' : '50%';
  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        {Object.entries(statistics).map(([label, value]) => (
          <Statistic key={label} label={label} value={value} width={width} />
        ))}
      </View>
      {selectionAnalysis && (
        <Row
          icon="text-cursor"
          title="Selection"
          subtitle={[
            formatCount(selectionAnalysis.wordCount, 'word'),
            formatCount(selectionAnalysis.charCount, 'character'),
            formatCount(selectionAnalysis.sentenceCount, 'sentence'),
          ].join(' · ')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: 8},
  statistics: {flexDirection: 'row', flexWrap: 'wrap', padding: 6},
  statistic: {alignItems: 'center', gap: 2, paddingVertical: 6},
  value: {fontSize: 19, lineHeight: 24, fontWeight: '700', textAlign: 'center'},
});

export default observer(CountsCard);
