import {useState} from 'react';
import LearningTimer from '../../components/LearningTimer.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import {useAppStore} from '../../store/StoreContext.js';
import StepHeader from './StepHeader.js';
import {STEP_TYPES} from './stepTypes.js';
import {useLessonNavigation} from './useLessonNavigation.js';

const LessonScreen = ({route}) => {
  const {lessonId, stepIndex} = route.params;
  const {step, showStep, advanceStep, skipAllSpeaking} = useLessonNavigation(
    lessonId,
    stepIndex,
  );
  const repeatStep = useAppStore(state => state.repeatStep);
  const [repeatCount, setRepeatCount] = useState(0);
  const StepComponent = STEP_TYPES[step.type].component;

  const handleRepeat = () => {
    repeatStep(step);
    setRepeatCount(repeatCount + 1);
  };

  return (
    <LearningTimer lessonId={lessonId}>
      <ScreenFrame
        header={
          <StepHeader
            step={step}
            onShowStep={showStep}
            onRepeat={handleRepeat}
          />
        }>
        <StepComponent
          key={`${step.id}:${repeatCount}`}
          step={step}
          onContinue={advanceStep}
          onSkipSpeaking={skipAllSpeaking}
        />
      </ScreenFrame>
    </LearningTimer>
  );
};

export default LessonScreen;
