import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import {
  SCREEN_MARGIN,
  spacing,
  typography,
  useIsTextLarge,
} from '../../../theme/index.js';
import CharacterPortrait from '../CharacterPortrait.js';
import {MAX_HEADER_FONT_SCALE} from '../headerFontScale.js';
import TargetWords from '../TargetWords.js';

const MIN_WIDTH_FOR_PORTRAIT = 360;

/** Shows aiRole only where it fits beside characterName: a wrapped line is clipped. */
const Title = ({characterName, aiRole}) => {
  const {fontScale} = useWindowDimensions();
  const height =
    typography.bodyBold.lineHeight * Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const textProps = {
    variant: 'bodyBold',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  };
  return (
    <Row
      accessible
      role="heading"
      gap="xs"
      isWrapped
      style={[styles.title, {height}]}>
      <AppText {...textProps}>{characterName}</AppText>
      <AppText {...textProps}>· your {aiRole}</AppText>
    </Row>
  );
};

/** Without onEnd the chat is over, and End is hidden. */
const ChatHeader = ({coachCase, turns, statusText, onOpenCase, onEnd}) => {
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  // With large text the transcript needs the height, and CaseSheet has the target words.
  const hasTargetWords = !useIsTextLarge();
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
          <Title
            characterName={coachCase.characterName}
            aiRole={coachCase.aiRole}
          />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {statusText}
          </AppText>
        </View>
        <IconButton
          icon="file-text"
          label="Show the case"
          onPress={onOpenCase}
        />
        {onEnd && (
          <Chip
            text="End"
            maxFontScale={MAX_HEADER_FONT_SCALE}
            onPress={onEnd}
          />
        )}
      </Row>
      {hasTargetWords && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          style={styles.words}
          contentContainerStyle={styles.wordsContent}>
          <TargetWords coachCase={coachCase} turns={turns} />
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  back: {marginLeft: -spacing.lg, marginRight: -spacing.sm},
  texts: {flex: 1},
  title: {overflow: 'hidden'},
  words: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  wordsContent: {paddingHorizontal: SCREEN_MARGIN},
});

export default ChatHeader;
