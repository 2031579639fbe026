import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import {spacing, useIsTextLarge} from '../../../theme/index.js';

const GrammarNote = ({note}) => {
  const isTextLarge = useIsTextLarge();
  return (
    <Card style={styles.card}>
      <Row isWrapped={isTextLarge}>
        <IconTile icon="lightbulb" color="accent" size={32} />
        <AppText variant="bodyBold" role="heading">
          {note.title}
        </AppText>
      </Row>
      <AppText>{note.explanation}</AppText>
      <Row gap="sm">
        <Icon icon="x" color="error" size={18} />
        <AppText
          color="error"
          aria-label={`Wrong: ${note.incorrectExample}`}
          style={styles.incorrect}>
          {note.incorrectExample}
        </AppText>
      </Row>
      <Row gap="sm">
        <Icon icon="check" color="success" size={18} />
        <AppText color="success" aria-label={`Right: ${note.correctExample}`}>
          {note.correctExample}
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  incorrect: {textDecorationLine: 'line-through'},
});

export default GrammarNote;
