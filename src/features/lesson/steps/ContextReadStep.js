import SpokenLine from '../../../components/SpokenLine.js';
import ConversationPassage from './ConversationPassage.js';
import PassageCard from './PassageCard.js';
import QuizStep from './QuizStep.js';

const ContextReadStep = ({step, onContinue}) => {
  const {kind, subject, speakers, lines} = step.payload;
  return (
    <QuizStep
      step={step}
      caption="Reading"
      title={`Read this ${kind}`}
      onContinue={onContinue}>
      {kind === 'chat' ? (
        <ConversationPassage speakers={speakers} lines={lines} />
      ) : (
        <PassageCard
          title={subject ?? 'Update'}
          subtitle={`From ${speakers[0].name}`}
          clips={lines.map(line => line.clip)}>
          {lines.map(({clip}) => (
            <SpokenLine key={clip.id} clip={clip} />
          ))}
        </PassageCard>
      )}
    </QuizStep>
  );
};

export default ContextReadStep;
