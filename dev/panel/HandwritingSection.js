import {useStore} from 'zustand';
import Chip from '../../src/components/Chip.js';
import TextField from '../../src/components/TextField.js';
import {MAX_SENTENCE_LENGTH} from '../../src/config/inputLimits.js';
import PanelSection from './PanelSection.js';

const SLOW_RECOGNITION_DELAY_MS = 3000;

const INPUT_TYPE_LABELS = {
  canvas: 'iPad canvas',
  stylusField: 'Android stylus field',
  none: 'No handwriting',
};

const SimulationControls = ({simulationStore}) => {
  const {inputType, text, delayMs, isFailing} = useStore(simulationStore);
  const setSimulation = simulationStore.setState;
  return (
    <>
      <PanelSection title="Handwriting at tablet size, from the next step">
        {Object.entries(INPUT_TYPE_LABELS).map(([type, label]) => (
          <Chip
            key={type}
            text={label}
            isSelected={type === inputType}
            onPress={() => setSimulation({inputType: type})}
          />
        ))}
      </PanelSection>
      <PanelSection title="Handwriting recognition">
        <Chip
          text="Fails"
          label="Recognition fails"
          isSelected={isFailing}
          onPress={() => setSimulation({isFailing: !isFailing})}
        />
        <Chip
          text="Slow"
          label="Slow recognition"
          isSelected={delayMs > 0}
          onPress={() =>
            setSimulation({
              delayMs: delayMs > 0 ? 0 : SLOW_RECOGNITION_DELAY_MS,
            })
          }
        />
      </PanelSection>
      <TextField
        label="The next strokes are read as"
        background="surface"
        value={text}
        maxLength={MAX_SENTENCE_LENGTH}
        onChangeText={nextText => setSimulation({text: nextText})}
      />
    </>
  );
};

/** Empty on a device, where the real recogniser runs. */
const HandwritingSection = ({services}) => {
  const {simulationStore} = services.handwritingRecognizer;
  return simulationStore ? (
    <SimulationControls simulationStore={simulationStore} />
  ) : null;
};

export default HandwritingSection;
