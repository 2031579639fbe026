import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentColumn, spacing} from '../theme/index.js';

/** Scrolling content above a footer that stays clear of the keyboard. */
const ScreenBody = ({
  footer,
  isCentered,
  scrollRef,
  children,
  ...scrollProps
}) => {
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.body}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + spacing.sm}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          !footer && {paddingBottom: bottom + spacing.xl},
        ]}
        {...scrollProps}>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{opened: bottom}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  centered: {justifyContent: 'center'},
});

export default ScreenBody;
