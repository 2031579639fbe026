const LETTER_WIDTH = 26;
const LINE_HEIGHT = 80;
const FIRST_BASELINE = 64;
const LEFT_MARGIN = 28;
const POINTS_PER_LETTER = 8;

/** Sets what the fake recogniser returns; see test/fakes/FakeHandwriting.js. */
export function setHandwritingSimulation(page, simulation) {
  return page.evaluate(
    changes =>
      globalThis.devTools.services.handwritingRecognizer.simulationStore.setState(
        changes,
      ),
    simulation,
  );
}

export function getCanvas(page, label) {
  return page.getByRole('img', {name: `${label}, writing area`});
}

/** Returns a cursive stroke with one loop for each letter of word. */
function getWordPoints(word, left, baseline) {
  return Array.from(
    {length: word.length * POINTS_PER_LETTER + 1},
    (_, index) => {
      const progress = index / POINTS_PER_LETTER;
      const angle = 2 * Math.PI * progress;
      const height = /[A-Zbdfhklt]/.test(word[Math.floor(progress)] ?? '')
        ? 48
        : 26;
      return {
        x: left + LETTER_WIDTH * progress + 12 * Math.sin(angle),
        y: baseline - (height * (1 - Math.cos(angle))) / 2,
      };
    },
  );
}

async function drawStroke(session, points, pointerType) {
  const dispatchEvent = (type, point, buttons = 1) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      pointerType,
      button: 'left',
      buttons,
      clickCount: 1,
      force: buttons / 2,
    });
  await dispatchEvent('mousePressed', points[0]);
  for (const point of points.slice(1)) {
    await dispatchEvent('mouseMoved', point);
  }
  await dispatchEvent('mouseReleased', points.at(-1), 0);
}

/** Draws a stroke for each word of text on the canvas named label; it is recognised as text. */
export async function writeByHand(page, label, text, pointerType = 'pen') {
  await setHandwritingSimulation(page, {text});
  const canvas = getCanvas(page, label);
  // Waits until the canvas has stopped moving.
  await canvas.hover();
  const box = await canvas.boundingBox();
  const session = await page.context().newCDPSession(page);
  let left = LEFT_MARGIN;
  let baseline = FIRST_BASELINE;
  for (const word of text.split(' ')) {
    const width = (word.length + 1) * LETTER_WIDTH;
    if (left + width > box.width) {
      left = LEFT_MARGIN;
      baseline += LINE_HEIGHT;
    }
    const points = getWordPoints(word, box.x + left, box.y + baseline);
    await drawStroke(session, points, pointerType);
    left += width;
  }
}
