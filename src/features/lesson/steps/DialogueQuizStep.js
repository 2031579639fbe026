import ConversationPassage from './ConversationPassage.js';
import QuizStep from './QuizStep.js';

const DialogueQuizStep = ({step, onContinue}) => (
  <QuizStep
    step={step}
    caption="Listening"
    title="Listen, then answer"
    onContinue={onContinue}>
    <ConversationPassage
      speakers={step.payload.speakers}
      lines={step.payload.lines}
    />
  </QuizStep>
);

export default DialogueQuizStep;
