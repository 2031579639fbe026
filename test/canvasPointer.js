import {act} from '@testing-library/react-native';
import {PointerType} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

/** Returns one pointer on the canvas named label; fireGestureHandler has no touch events. */
export function createPointer(label, pointerType = PointerType.STYLUS) {
  const stateManager = {activate: jest.fn(), end: jest.fn(), fail: jest.fn()};
  const createEmitter =
    callbackName =>
    (x = 0) =>
      act(async () => {
        const changedTouches = [{id: pointerType, x, y: 0}];
        getByGestureTestId(label).handlers[callbackName](
          {pointerType, changedTouches},
          stateManager,
        );
        await jest.advanceTimersByTimeAsync(0);
      });
  return {
    stateManager,
    press: createEmitter('onTouchesDown'),
    move: createEmitter('onTouchesMove'),
    release: createEmitter('onTouchesUp'),
    cancel: createEmitter('onTouchesCancelled'),
  };
}

export async function drawStroke(label, pointerType) {
  const pointer = createPointer(label, pointerType);
  await pointer.press(10);
  await pointer.move(20);
  await pointer.release(20);
}
