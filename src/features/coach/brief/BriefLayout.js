import {useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Appear from '../../../components/Appear.js';
import AppText from '../../../components/AppText.js';
import BackHeader from '../../../components/BackHeader.js';
import Card from '../../../components/Card.js';
import Footer from '../../../components/Footer.js';
import Screen from '../../../components/Screen.js';
import {spacing, useIsTextLarge} from '../../../theme/index.js';
import CaseDetails from '../CaseDetails.js';
import CharacterPortrait from '../CharacterPortrait.js';

const MODE_NAMES = {chat: 'Chat', call: 'Call'};
const MIN_HEIGHT_FOR_LARGE_PORTRAIT = 700;

/**
 * The character, then lead, the case and children. notice and footnote sit above
 * action; with large text they scroll, at the start and the end of the content.
 */
const BriefLayout = ({
  coachCase,
  turns,
  tag,
  lead,
  notice,
  footnote,
  action,
  children,
}) => {
  const {height, fontScale} = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const scrollRef = useRef(null);
  const hasScrollingNotice = isTextLarge && Boolean(notice);

  useEffect(() => {
    if (hasScrollingNotice) {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [hasScrollingNotice]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader isClose>{tag}</BackHeader>}
      footer={
        <Footer>
          {!isTextLarge && notice}
          {!isTextLarge && footnote}
          {action}
        </Footer>
      }>
      {isTextLarge && notice}
      <View style={styles.character}>
        <Appear from="center" style={styles.portrait}>
          <CharacterPortrait
            coachCase={coachCase}
            size={height / fontScale < MIN_HEIGHT_FOR_LARGE_PORTRAIT ? 64 : 104}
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
      {isTextLarge && footnote}
    </Screen>
  );
};

const styles = StyleSheet.create({
  character: {gap: spacing.xs},
  portrait: {marginBottom: spacing.sm},
});

export default BriefLayout;
