import {act, renderHook} from '@testing-library/react-native';
import {useStepScroll} from './useStepScroll.js';

const VIEW_HEIGHT = 400;
const TOP_HEIGHT = 500;

const createLayoutEvent = height => ({nativeEvent: {layout: {height}}});

async function renderStepScroll({contentHeight, offset = 0}) {
  const {result} = await renderHook(useStepScroll);
  const {scrollProps} = result.current;
  await act(() => {
    scrollProps.onLayout(createLayoutEvent(VIEW_HEIGHT));
    scrollProps.onTopLayout(createLayoutEvent(TOP_HEIGHT));
    scrollProps.onContentSizeChange(320, contentHeight);
    scrollProps.onScroll({nativeEvent: {contentOffset: {y: offset}}});
  });
  return result.current;
}

test('main content below the visible area is not visible', async () => {
  const stepScroll = await renderStepScroll({contentHeight: 700});

  expect(stepScroll.isMainContentVisible).toBe(false);
});

test('short main content is visible at the end of the scroll range', async () => {
  const stepScroll = await renderStepScroll({contentHeight: 700, offset: 300});

  expect(stepScroll.isMainContentVisible).toBe(true);
});

test('main content taller than the view is visible from its start', async () => {
  const stepScroll = await renderStepScroll({
    contentHeight: 2000,
    offset: TOP_HEIGHT,
  });

  expect(stepScroll.isMainContentVisible).toBe(true);
});

test('scrollToMainContent scrolls past the top content', async () => {
  const stepScroll = await renderStepScroll({contentHeight: 2000});
  const scrollTo = jest.fn();
  stepScroll.scrollProps.scrollRef.current = {scrollTo};

  stepScroll.scrollToMainContent();

  expect(scrollTo).toHaveBeenCalledWith({y: TOP_HEIGHT});
});
