import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import {createStylesHook, radii, spacing} from '../../theme/index.js';

const CorrectionRow = ({text, suggestion, note, count}) => {
  const styles = useStyles();
  const countText = count > 1 ? `${count} times` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`Say “${suggestion}”, not “${text}”. ${note} ${countText}`.trim()}
      style={styles.row}>
      <Row gap="sm" isWrapped>
        <AppText variant="bodyLarge" color="error" style={styles.original}>
          {text}
        </AppText>
        <Icon icon="arrow-right" color="textSecondary" size={18} />
        <AppText variant="subheading" color="success">
          {suggestion}
        </AppText>
        {count > 1 && (
          <AppText variant="caption" style={styles.count}>
            {countText}
          </AppText>
        )}
      </Row>
      <AppText variant="caption" color="textBody">
        {note}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      gap: 2,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.md,
      borderRadius: radii.listItem,
      backgroundColor: colors.surface,
    },
    original: {textDecorationLine: 'line-through'},
    count: {marginLeft: 'auto'},
  }),
);

export default CorrectionRow;
