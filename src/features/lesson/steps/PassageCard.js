import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import AudioButtons from '../../../components/AudioButtons.js';
import Card from '../../../components/Card.js';
import Row from '../../../components/Row.js';
import {
  createStylesHook,
  spacing,
  useIsTextLarge,
} from '../../../theme/index.js';

/** A text under a heading, with buttons that play all of its clips. */
const PassageCard = ({title, subtitle, clips, children}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card style={styles.card}>
      <Row isWrapped={isTextLarge} style={styles.heading}>
        <View style={isTextLarge ? styles.wideTitles : styles.titles}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </View>
        <AudioButtons clips={clips} subject="the whole text" />
      </Row>
      {children}
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {gap: spacing.sm, padding: spacing.lg},
    heading: {
      marginBottom: spacing.xs,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    titles: {flex: 1},
    wideTitles: {width: '100%'},
  }),
);

export default PassageCard;
