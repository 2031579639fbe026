import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, spacing} from '../theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import SheetPanel from './SheetPanel.js';
import {useGuardedPress} from './useGuardedPress.js';

/** A modal sheet that is open for as long as it is rendered. */
const BottomSheet = ({title, onClose, children}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const handleScrimPress = useGuardedPress(onClose, title);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.scrim, {paddingTop: top + spacing.xxl}]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handleScrimPress}
        />
        <SheetPanel>
          <Row isSpread>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton
              icon="x"
              label="Close"
              background="surfaceVariant"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            style={styles.scroll}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </SheetPanel>
      </View>
    </Modal>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
    // The negative margins give button shadows room inside the clipping scroll view.
    scroll: {marginHorizontal: -spacing.xl, marginBottom: -spacing.lg},
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingBottom: spacing.lg,
    },
  }),
);

export default BottomSheet;
