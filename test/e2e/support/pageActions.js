/** Clicks the control with this role and accessible name (a full string or a pattern). */
export function pressControl(page, role, name) {
  return page.getByRole(role, {name, exact: true}).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', {name: label}).fill(text);
}

/** Makes the fake recogniser hear transcript, once the app listens. */
export async function hearSpeech(page, transcript) {
  await page.waitForFunction(
    () =>
      globalThis.devTools.services.speechRecognizer.listeningStore.getState()
        .isListening,
  );
  await page.evaluate(
    text => globalThis.devTools.services.speechRecognizer.hear(text),
    transcript,
  );
}

/** Ends recognition with status, or by default with what was heard. */
export function endSpeech(page, status) {
  return page.evaluate(
    endStatus =>
      globalThis.devTools.services.speechRecognizer.endSession(endStatus),
    status,
  );
}
