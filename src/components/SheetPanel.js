import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from '../theme/index.js';
import Appear from './Appear.js';
import Footer from './Footer.js';

/** The rounded panel that slides up from the bottom edge. */
const SheetPanel = ({children}) => {
  const styles = useStyles();
  return (
    <Appear style={styles.container}>
      <Footer background="surface" style={styles.panel}>
        {children}
      </Footer>
    </Appear>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {flexShrink: 1, pointerEvents: 'box-none'},
    panel: {
      flexShrink: 1,
      gap: spacing.lg,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      boxShadow: `0 -4px 18px ${colors.shadow}`,
    },
  }),
);

export default SheetPanel;
