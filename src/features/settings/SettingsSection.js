import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import {createStylesHook, radii, spacing} from '../../theme/index.js';

/** A titled card of rows, with an optional lead above it and notice below it. */
const SettingsSection = ({title, lead, notice, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {lead}
      <View style={styles.rows}>{children}</View>
      {notice}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    section: {gap: spacing.sm},
    rows: {
      padding: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
  }),
);

export default SettingsSection;
