import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import {spacing} from '../../../theme/index.js';

const EmailChecklist = ({emailTask, emailResult}) => {
  const hintsByItemId = {
    ...Object.fromEntries(
      emailTask.requiredPoints.map((point, index) => [
        `point-${index}`,
        point.sentenceStarter,
      ]),
    ),
    lessonWords: emailTask.wordTexts.join(', '),
    length: `${emailResult.wordCount} so far`,
  };
  return (
    <Card style={styles.card}>
      {emailResult.items.map(({id, label, met}) => {
        const hint = met ? undefined : hintsByItemId[id];
        return (
          <Row
            key={id}
            accessible
            role="checkbox"
            aria-checked={met}
            aria-label={[label, hint].filter(Boolean).join(': ')}
            style={styles.item}>
            <Icon
              icon={met ? 'circle-check' : 'circle'}
              color={met ? 'success' : 'textSecondary'}
            />
            <View style={styles.texts}>
              <AppText color={met ? 'success' : 'textPrimary'}>{label}</AppText>
              {hint ? <AppText variant="caption">{hint}</AppText> : null}
            </View>
          </Row>
        );
      })}
      <AppText variant="caption">We check this list, not your grammar.</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  item: {alignItems: 'flex-start'},
  texts: {flex: 1},
});

export default EmailChecklist;
