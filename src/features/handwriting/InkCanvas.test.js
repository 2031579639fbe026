import {render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {
  GestureHandlerRootView,
  PointerType,
} from 'react-native-gesture-handler';
import {createFakeStorage} from '../../../test/fakes/FakeStorage.js';
import {createPointer, drawStroke} from '../../../test/canvasPointer.js';
import {createAppStore} from '../../store/createAppStore.js';
import {StoreContext} from '../../store/StoreContext.js';
import InkCanvas from './InkCanvas.js';

const LABEL = 'Write the word';

beforeEach(() => jest.useFakeTimers());

function renderCanvas() {
  const onRender = jest.fn();
  const endedStrokes = [];
  render(
    <GestureHandlerRootView>
      <StoreContext value={createAppStore(createFakeStorage())}>
        <Profiler id="canvas" onRender={onRender}>
          <InkCanvas
            label={LABEL}
            ruling={{lineCount: 1, height: 100}}
            strokes={[]}
            isEnabled
            onStrokeEnd={points => endedStrokes.push(points.map(({x}) => x))}
          />
        </Profiler>
      </StoreContext>
    </GestureHandlerRootView>,
  );
  return {
    onRender,
    endedStrokes,
    stylus: createPointer(LABEL),
    palm: createPointer(LABEL, PointerType.TOUCH),
  };
}

test('200 points of a stroke cause no React render', async () => {
  const {stylus, onRender, endedStrokes} = renderCanvas();
  await stylus.press(0);
  onRender.mockClear();

  for (let x = 1; x < 200; x += 1) {
    await stylus.move(x);
  }
  await stylus.release();

  expect(onRender).not.toHaveBeenCalled();
  expect(endedStrokes[0]).toHaveLength(200);
});

test('the gesture activates before the pointer moves, ahead of the scroll view', async () => {
  const {stylus} = renderCanvas();

  await stylus.press();

  expect(stylus.stateManager.activate).toHaveBeenCalled();
});

test('a tap makes a dot', async () => {
  const {stylus, endedStrokes} = renderCanvas();

  await stylus.press(5);
  await stylus.release(5);

  expect(endedStrokes).toEqual([[5]]);
});

test('a finger draws while no stylus has been seen', async () => {
  const {endedStrokes} = renderCanvas();

  await drawStroke(LABEL, PointerType.TOUCH);

  expect(endedStrokes).toHaveLength(1);
});

test('a finger does not draw after a stylus has been seen', async () => {
  const {endedStrokes} = renderCanvas();
  await drawStroke(LABEL);

  await drawStroke(LABEL, PointerType.TOUCH);

  expect(endedStrokes).toHaveLength(1);
});

test('a palm does not disturb a stylus stroke', async () => {
  const {stylus, palm, endedStrokes} = renderCanvas();

  await stylus.press(1);
  await palm.press(90);
  await palm.move(91);
  await palm.release(91);
  await stylus.move(2);
  await stylus.release(2);

  expect(endedStrokes).toEqual([[1, 2]]);
});

test('a stylus replaces the stroke of a palm that landed first', async () => {
  const {stylus, palm, endedStrokes} = renderCanvas();

  await palm.press(90);
  await stylus.press(1);
  await palm.release(90);
  await stylus.release(1);

  expect(endedStrokes).toEqual([[1]]);
});

test('a cancelled touch leaves no stroke and does not block the next one', async () => {
  const {palm, endedStrokes} = renderCanvas();
  await palm.press(90);
  await palm.cancel(90);

  await drawStroke(LABEL, PointerType.TOUCH);

  expect(endedStrokes).toEqual([[10, 20]]);
});
