import TextField from '../../components/TextField.js';
import CanvasField from './CanvasField.js';
import {useRuling} from './ruling.js';
import StylusField from './StylusField.js';

/**
 * One field of form, which comes from useWritingForm. It takes TextField's
 * props; expectedText sets the number of ruled lines.
 */
const WritingField = ({
  form,
  name,
  expectedText,
  onStrokeStart,
  ...fieldProps
}) => {
  const ruling = useRuling(expectedText.length);
  const ink = form.getInk(name);
  // Strokes are not stored, so a reopened answer shows as text.
  const isStoredAnswer = fieldProps.readOnly && ink.strokes.length === 0;

  if (form.inputType === 'canvas' && !isStoredAnswer) {
    return (
      <CanvasField
        {...fieldProps}
        ruling={ruling}
        ink={ink}
        onStrokeStart={onStrokeStart}
        onUpdateStrokes={getStrokes => form.updateStrokes(name, getStrokes)}
      />
    );
  }
  if (form.inputType === 'stylusField') {
    return (
      <StylusField
        {...fieldProps}
        ruling={ruling}
        onChangeText={text => form.setText(name, text, 'pencil')}
      />
    );
  }
  return (
    <TextField
      {...fieldProps}
      onChangeText={text => form.setText(name, text, 'typed')}
    />
  );
};

export default WritingField;
