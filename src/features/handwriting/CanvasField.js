import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import {spacing} from '../../theme/index.js';
import InkCanvas from './InkCanvas.js';
import RecognizedText from './RecognizedText.js';

const CanvasField = ({
  label,
  value,
  status,
  readOnly,
  ruling,
  ink,
  onUpdateStrokes,
  onStrokeStart,
}) => {
  const hasStrokes = ink.strokes.length > 0;
  return (
    <View style={styles.field}>
      <Row isSpread>
        <AppText variant="label">{label}</AppText>
        <Row gap="sm">
          <IconButton
            icon="undo-2"
            label={`Undo: ${label}`}
            background="surfaceVariant"
            isDisabled={readOnly || !hasStrokes}
            onPress={() => onUpdateStrokes(strokes => strokes.slice(0, -1))}
          />
          <IconButton
            icon="eraser"
            label={`Clear: ${label}`}
            background="surfaceVariant"
            isDisabled={readOnly || !(hasStrokes || value)}
            onPress={() => onUpdateStrokes(() => [])}
          />
        </Row>
      </Row>
      <InkCanvas
        label={label}
        ruling={ruling}
        status={status}
        strokes={ink.strokes}
        isEnabled={!readOnly}
        onStrokeStart={onStrokeStart}
        onStrokeEnd={points => onUpdateStrokes(strokes => [...strokes, points])}
      />
      <RecognizedText text={value} ink={ink} status={status} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default CanvasField;
