import {RECOGNITION_DELAY_MS} from '../src/features/handwriting/useInkRecognition.js';
import {drawStroke} from './canvasPointer.js';
import {createTestServices} from './createTestServices.js';
import {advanceTime} from './renderApp.js';
import {STEP_INDEXES, renderLesson} from './renderLesson.js';

export function waitForRecognition() {
  return advanceTime(RECOGNITION_DELAY_MS);
}

/** Opens the first step of stepType, by default on a tablet with a canvas. */
export async function renderHandwriting(
  stepType,
  {isTablet = true, inputType = 'canvas'} = {},
) {
  const services = createTestServices({isTablet});
  const {simulationStore, requests} = services.handwritingRecognizer;
  simulationStore.setState({inputType});
  const lesson = await renderLesson({
    services,
    answeredStepCount: STEP_INDEXES[stepType],
  });
  return {
    ...lesson,
    requests,
    setSimulation: simulationStore.setState,
    readSamples: async () =>
      Object.values(
        (await lesson.readStoredState()).handwritingByPeriod,
      ).flat(),

    /** Draws a stroke that is recognised as text. */
    async writeText(label, text) {
      simulationStore.setState({text});
      await drawStroke(label);
      await waitForRecognition();
    },
  };
}
