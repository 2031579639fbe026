import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Tag from '../../../components/Tag.js';
import {ROUTES} from '../../../config/routeNames.js';
import {createStylesHook} from '../../../theme/index.js';
import {MAX_HEADER_FONT_SCALE} from '../headerFontScale.js';
import BriefLayout from './BriefLayout.js';
import FeatureRow from './FeatureRow.js';

const BENEFITS = [
  {
    icon: 'messages-square',
    color: 'violet',
    text: 'Chat with a client, a boss or a colleague',
  },
  {icon: 'phone', color: 'accent', text: 'Speak in real voice calls'},
  {icon: 'spell-check', color: 'mint', text: 'Get a score and corrections'},
];

/** The bonus step for a learner without Pro + AI. */
const CoachUpsell = ({coachCase}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <BriefLayout
      coachCase={coachCase}
      tag={
        <Tag
          icon="lock"
          label="Pro + AI"
          background="accent"
          color="onPrimary"
          maxFontScale={MAX_HEADER_FONT_SCALE}
        />
      }
      lead={
        <Card style={styles.card}>
          <AppText variant="subheading" color="onInverse" role="heading">
            Practice with your AI coach
          </AppText>
          {BENEFITS.map(benefit => (
            <FeatureRow key={benefit.text} textColor="onInverse" {...benefit} />
          ))}
        </Card>
      }
      footnote={
        <AppText variant="caption" isCentered>
          You don’t need this bonus to finish the lesson.
        </AppText>
      }
      action={
        <Button
          label="Get Pro + AI"
          onPress={() =>
            navigation.navigate(ROUTES.paywall, {requiredTier: 'proAI'})
          }
        />
      }
    />
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({card: {backgroundColor: colors.surfaceInverse}}),
);

export default CoachUpsell;
