import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentColumn, spacing} from '../theme/index.js';

/** Scrolling content above a fixed footer. Content with a text field uses FormBody. */
const ScreenBody = ({
  footer,
  isCentered,
  scrollRef,
  scrollComponent: ScrollComponent = ScrollView,
  children,
  ...scrollProps
}) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={styles.body}>
      <ScrollComponent
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          !footer && {paddingBottom: bottom + spacing.xl},
        ]}
        {...scrollProps}>
        {children}
      </ScrollComponent>
      {footer}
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
