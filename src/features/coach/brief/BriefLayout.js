import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Appear from '../../../components/Appear.js';
import AppText from '../../../components/AppText.js';
import BackHeader from '../../../components/BackHeader.js';
import Card from '../../../components/Card.js';
import Footer from '../../../components/Footer.js';
import Screen from '../../../components/Screen.js';
import {spacing} from '../../../theme/index.js';
import CaseDetails from '../CaseDetails.js';
import CharacterPortrait from '../CharacterPortrait.js';

const MODE_NAMES = {chat: 'Chat', call: 'Call'};
const MIN_HEIGHT_FOR_LARGE_PORTRAIT = 700;

/** The character, then lead, the case and children. */
const BriefLayout = ({coachCase, turns, tag, lead, footer, children}) => {
  const {height} = useWindowDimensions();
  return (
    <Screen
      header={<BackHeader isClose>{tag}</BackHeader>}
      footer={<Footer>{footer}</Footer>}>
      <View style={styles.character}>
        <Appear from="center" style={styles.portrait}>
          <CharacterPortrait
            coachCase={coachCase}
            size={height < MIN_HEIGHT_FOR_LARGE_PORTRAIT ? 64 : 104}
          />
        </Appear>
        <AppText variant="title" role="heading" isCentered>
          {MODE_NAMES[coachCase.mode]} with {coachCase.characterName}
        </AppText>
        <AppText isCentered>
          Your {coachCase.aiRole} · {coachCase.jobTitle}
        </AppText>
      </View>
      {lead}
      <Card>
        <CaseDetails coachCase={coachCase} turns={turns} />
      </Card>
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  character: {gap: spacing.xs},
  portrait: {marginBottom: spacing.sm},
});

export default BriefLayout;
