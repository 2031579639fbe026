import {memo} from 'react';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {getLesson} from '../../course/index.js';
import {getUsedWords} from '../../domain/coachSession.js';

/** The case's target words, with a tick on each one that the learner used in turns. */
const TargetWords = ({
  coachCase,
  turns = [],
  background = 'surface',
  ...rowProps
}) => {
  const {wordTexts} = getLesson(coachCase.lessonId);
  const usedWords = getUsedWords(turns, wordTexts);
  return (
    <Row gap="sm" {...rowProps}>
      {wordTexts.map(word =>
        usedWords.includes(word) ? (
          <Tag
            key={word}
            accessible
            role="img"
            aria-label={`${word}, used`}
            label={word}
            icon="check"
            background="mint"
            color="onPrimary"
          />
        ) : (
          <Tag key={word} label={word} background={background} />
        ),
      )}
    </Row>
  );
};

export default memo(TargetWords);
