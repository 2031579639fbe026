import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import {spacing} from '../../../theme/index.js';
import CharacterPortrait from '../CharacterPortrait.js';

/** The character and the goal, above the first message. */
const ChatIntro = ({coachCase}) => (
  <View style={styles.intro}>
    <CharacterPortrait coachCase={coachCase} size={72} />
    <AppText variant="caption" isCentered style={styles.caption}>
      Your goal
    </AppText>
    <AppText variant="bodyBold" isCentered>
      {coachCase.goal}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: {padding: spacing.lg},
  caption: {marginTop: spacing.sm},
});

export default ChatIntro;
