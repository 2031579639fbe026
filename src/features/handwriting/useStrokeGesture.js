import {useEffect} from 'react';
import {Gesture, PointerType} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppStore} from '../../store/StoreContext.js';

function findStrokeTouch(event, stroke) {
  'worklet';
  return stroke?.isActive
    ? event.changedTouches.find(touch => touch.id === stroke.pointerId)
    : undefined;
}

/**
 * Collects a stroke's points in the shared value liveStroke on the UI thread.
 * React is involved only at the start and the end of a stroke.
 */
export function useStrokeGesture({
  strokes,
  isEnabled,
  onStrokeStart,
  onStrokeEnd,
}) {
  const isStylusDetected = useAppStore(state => state.isStylusDetected);
  const markStylusDetected = useAppStore(state => state.markStylusDetected);
  const liveStroke = useSharedValue(null);

  // An ended stroke stays visible until React has rendered it, so it does not blink.
  useEffect(() => {
    liveStroke.modify(stroke => {
      'worklet';
      return stroke?.isActive ? stroke : null;
    });
  }, [liveStroke, strokes]);

  const handleStrokeStart = isStylus => {
    if (isStylus && !isStylusDetected) {
      markStylusDetected();
    }
    onStrokeStart?.();
  };

  const gesture = Gesture.Manual()
    .enabled(isEnabled)
    .onTouchesDown((event, stateManager) => {
      const isStylus = event.pointerType === PointerType.STYLUS;
      const stroke = liveStroke.get();
      // A second touch never interrupts a stroke, except a stylus that follows a palm.
      if (stroke?.isActive && (stroke.isStylus || !isStylus)) {
        return;
      }
      if (isStylusDetected && !isStylus) {
        stateManager.fail();
        return;
      }
      const [{id, x, y}] = event.changedTouches;
      liveStroke.set({
        pointerId: id,
        isStylus,
        isActive: true,
        points: [{x, y}],
      });
      // Activating before any movement makes the scroll view's own gesture fail.
      stateManager.activate();
      scheduleOnRN(handleStrokeStart, isStylus);
    })
    .onTouchesMove(event => {
      const stroke = liveStroke.get();
      const touch = findStrokeTouch(event, stroke);
      if (touch) {
        const points = [...stroke.points, {x: touch.x, y: touch.y}];
        liveStroke.set({...stroke, points});
      }
    })
    .onTouchesUp((event, stateManager) => {
      const stroke = liveStroke.get();
      if (findStrokeTouch(event, stroke)) {
        liveStroke.set({...stroke, isActive: false});
        stateManager.end();
        scheduleOnRN(onStrokeEnd, stroke.points);
      }
    })
    // The system cancels a touch that it classifies as a palm.
    .onTouchesCancelled((event, stateManager) => {
      if (findStrokeTouch(event, liveStroke.get())) {
        liveStroke.set(null);
        stateManager.fail();
      }
    });

  return {gesture, liveStroke};
}
