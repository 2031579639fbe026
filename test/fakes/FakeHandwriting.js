import {createStore} from 'zustand';

/**
 * Recognises any strokes as simulationStore's text. Each request uses the
 * simulation as it was when the request started, and is listed in requests.
 */
export function createFakeHandwriting() {
  const simulationStore = createStore(() => ({
    inputType: 'canvas',
    text: 'budget',
    delayMs: 0,
    isFailing: false,
  }));
  const requests = [];

  return {
    simulationStore,
    requests,
    getInputType: () => simulationStore.getState().inputType,

    async recognizeText(strokes) {
      const {text, delayMs, isFailing} = simulationStore.getState();
      requests.push(strokes);
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      if (isFailing) {
        throw new Error('Simulated handwriting recognition failure');
      }
      return text;
    },
  };
}
