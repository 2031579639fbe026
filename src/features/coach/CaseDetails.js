import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import {spacing} from '../../theme/index.js';
import TargetWords from './TargetWords.js';

const Section = ({title, children}) => (
  <View style={styles.section}>
    <AppText variant="caption">{title}</AppText>
    {children}
  </View>
);

const CaseDetails = ({coachCase, turns}) => (
  <View style={styles.details}>
    <Section title="The situation">
      <AppText color="textPrimary">
        {coachCase.learnerRole} {coachCase.brief}
      </AppText>
    </Section>
    <Section title="Your goal">
      <AppText variant="bodyBold">{coachCase.goal}</AppText>
    </Section>
    <Section title="Try to use">
      <TargetWords
        coachCase={coachCase}
        turns={turns}
        background="background"
        isWrapped
      />
    </Section>
  </View>
);

const styles = StyleSheet.create({
  details: {gap: spacing.lg},
  section: {gap: spacing.xs},
});

export default CaseDetails;
