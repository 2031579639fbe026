import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useIsTextLarge} from '../theme/index.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import Row from './Row.js';
import SheetPanel from './SheetPanel.js';
import {useAnnouncement} from './useAnnouncement.js';

const MAX_MESSAGE_HEIGHT_RATIO = 0.3;

/** A footer with the verdict on an answer; its children are the buttons. */
const FeedbackSheet = ({isCorrect, title, message, children}) => {
  const {height} = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const scrollRef = useRef(null);
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <SheetPanel>
      <Row>
        <IconTile
          icon={isCorrect ? 'check' : 'x'}
          color={isCorrect ? 'mint' : 'coral'}
          size={isTextLarge ? 32 : undefined}
        />
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          // These show that a message overflows, on Android and on iOS respectively.
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          style={[
            styles.texts,
            {maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO},
          ]}>
          <AppText variant="heading">{title}</AppText>
          {message ? <AppText>{message}</AppText> : null}
        </ScrollView>
      </Row>
      {children}
    </SheetPanel>
  );
};

const styles = StyleSheet.create({
  texts: {flexGrow: 1, flexShrink: 1},
});

export default FeedbackSheet;
