import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import {SCREEN_MARGIN, spacing} from '../../../theme/index.js';
import CharacterPortrait from '../CharacterPortrait.js';
import TargetWords from '../TargetWords.js';

const MIN_WIDTH_FOR_PORTRAIT = 360;

/** Without onEnd the chat is over, and End is hidden. */
const ChatHeader = ({coachCase, turns, statusText, onOpenCase, onEnd}) => {
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  return (
    <>
      <Row gap="sm">
        <View style={styles.back}>
          <IconButton
            icon="chevron-left"
            label="Back"
            background="transparent"
            onPress={() => navigation.goBack()}
          />
        </View>
        {width / fontScale >= MIN_WIDTH_FOR_PORTRAIT && (
          <CharacterPortrait coachCase={coachCase} size={44} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyBold" role="heading" numberOfLines={1}>
            {coachCase.characterName} · your {coachCase.aiRole}
          </AppText>
          <AppText variant="caption">{statusText}</AppText>
        </View>
        <IconButton
          icon="file-text"
          label="Show the case"
          onPress={onOpenCase}
        />
        {onEnd && <Chip text="End" onPress={onEnd} />}
      </Row>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.words}
        contentContainerStyle={styles.wordsContent}>
        <TargetWords coachCase={coachCase} turns={turns} />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  back: {marginLeft: -spacing.lg, marginRight: -spacing.sm},
  texts: {flex: 1},
  words: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  wordsContent: {paddingHorizontal: SCREEN_MARGIN},
});

export default ChatHeader;
