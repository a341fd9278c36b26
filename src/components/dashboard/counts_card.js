import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatCount, formatNumber} from '../../utils/formatting';
import Card from '../base/card';
import Label from '../base/label';
import Row from '../base/row';
import {useStore} from '../base/store_context';

function formatMinutes(minuteCount) {
  const hourCount = Math.floor(minuteCount / 60);
  const minutes = `${minuteCount % 60} min`;
  return hourCount === 0 ? minutes : `${hourCount} h ${minutes}`;
}

function Statistic({value, label}) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <Label variant="header" style={styles.value}>
        {value}
      </Label>
      <Label variant="caption" color="secondaryText">
        {label}
      </Label>
    </View>
  );
}

function CountsCard({analysis}) {
  const {readingMinutes, selectionAnalysis} = useStore().dashboard;
  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        <View style={styles.pair}>
          <Statistic label="Words" value={formatNumber(analysis.wordCount)} />
          <Statistic
            label="Characters"
            value={formatNumber(analysis.charCount)}
          />
        </View>
        <View style={styles.pair}>
          <Statistic
            label="Sentences"
            value={formatNumber(analysis.sentenceCount)}
          />
          <Statistic label="Reading" value={formatMinutes(readingMinutes)} />
        </View>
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
  // Large numbers or large text wrap into two rows of two.
  statistics: {flexDirection: 'row', flexWrap: 'wrap', padding: 6},
  pair: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap'},
  statistic: {flexGrow: 1, alignItems: 'center', gap: 2, padding: 6},
  value: {fontSize: 19, lineHeight: 24, fontWeight: '700'},
});

export default observer(CountsCard);
