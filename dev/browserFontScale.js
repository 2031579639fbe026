import {Dimensions, StyleSheet} from 'react-native';

const TEXT_SELECTOR = '[dir], span, input, textarea';
const TEXT_COMPONENT_NAMES = ['Text', 'TextInput'];

// react-native-web passes no font scaling prop to the DOM, so they are read from React.
function getTextProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName)) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return null;
}

function getTextScale(textProps, fontScale) {
  // Text that fits itself to its box shrinks again on a phone.
  return textProps.allowFontScaling === false || textProps.adjustsFontSizeToFit
    ? 1
    : Math.min(fontScale, textProps.maxFontSizeMultiplier ?? fontScale);
}

/** Enlarges text as a phone's font size setting does, which a browser has no equivalent of. */
export function emulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  const {sheet} = document.head.appendChild(document.createElement('style'));
  const ruleKeys = new Set();

  function scaleElement(element) {
    const textProps = getTextProps(element);
    const {fontSize, lineHeight} = StyleSheet.flatten(textProps?.style) ?? {};
    if (!fontSize) {
      return;
    }
    const scale = getTextScale(textProps, fontScale);
    const ruleKey = `${fontSize}-${lineHeight}-${scale}`;
    if (!ruleKeys.has(ruleKey)) {
      ruleKeys.add(ruleKey);
      sheet.insertRule(`[data-font="${ruleKey}"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight ? `${lineHeight * scale}px` : 'normal'} !important;
      }`);
    }
    element.dataset.font = ruleKey;
  }

  new window.MutationObserver(() =>
    document.querySelectorAll(TEXT_SELECTOR).forEach(scaleElement),
  ).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
