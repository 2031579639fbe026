import {useState} from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/index.js';
import ScreenBody from './ScreenBody.js';

/**
 * A ScreenBody whose focused field and footer stay clear of the keyboard.
 * Its route needs the keyboard layout of src/navigation/stackScreens.js.
 */
const FormBody = ({footer, ...bodyProps}) => {
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const stickyFooter = footer && (
    <KeyboardStickyView
      offset={{opened: bottom}}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </KeyboardStickyView>
  );
  return (
    <ScreenBody
      scrollComponent={KeyboardAwareScrollView}
      bottomOffset={footerHeight + spacing.sm}
      footer={stickyFooter}
      {...bodyProps}
    />
  );
};

export default FormBody;
