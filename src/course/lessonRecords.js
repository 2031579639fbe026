import {clipNames, getAudioFile, getEmailBodyLines} from './clipNames.js';
import {buildId, getBonusStepId, getCoachCaseId} from './ids.js';
import {outlineRequiredSteps} from './stepOutline.js';

const UNBUILT_CLIP = {ipa: '', getSource: () => null};

function createClipBuilder(lessonId, clipsByName) {
  return (name, text) => ({
    id: buildId(lessonId, name),
    text,
    audioFile: getAudioFile(lessonId, name),
    ...(clipsByName[name] ?? UNBUILT_CLIP),
  });
}

function buildWord(lessonId, word, buildClip) {
  const clip = buildClip(clipNames.forWord(word.id), word.text);
  return {
    id: buildId(lessonId, word.id),
    lessonId,
    text: word.text,
    ipa: clip.ipa,
    synonym: word.synonym,
    audioFile: clip.audioFile,
    exampleSentence: word.exampleSentence,
    partOfSpeech: word.partOfSpeech,
    definition: word.definition,
    acceptedSynonyms: word.acceptedSynonyms,
    usageNote: word.usageNote,
    clip,
    exampleClip: buildClip(clipNames.forExample(word.id), word.exampleSentence),
  };
}

function buildCoachCase(lessonId, coachCase, words, keyPhrases) {
  return {
    id: getCoachCaseId(lessonId),
    stepId: getBonusStepId(lessonId),
    lessonId,
    mode: coachCase.mode,
    aiRole: coachCase.aiRole,
    brief: coachCase.brief,
    targetWordIds: words.map(word => word.id),
    characterName: coachCase.characterName,
    jobTitle: coachCase.jobTitle,
    voice: coachCase.voice,
    learnerRole: coachCase.learnerRole,
    goal: coachCase.goal,
    initialMessage: coachCase.initialMessage,
    keyPhrases,
  };
}

function createPayloadBuilders(body, words, keyPhrases, buildClip) {
  const findWordIndex = wordId =>
    body.words.findIndex(word => word.id === wordId);
  const buildPractice = wordId => {
    const word = words[findWordIndex(wordId)];
    return {word, clip: word.exampleClip};
  };
  const buildLines = (lines, getClipName) =>
    lines.map(({speakerIndex, text}, index) => ({
      speakerIndex,
      clip: buildClip(getClipName(index), text),
    }));

  return {
    wordIntro: wordId => {
      const index = findWordIndex(wordId);
      return {word: words[index], wordNumber: index + 1};
    },
    speak: buildPractice,
    fadingCopy: buildPractice,
    conversationQuestion: questionId => {
      const question = body.questions.find(({id}) => id === questionId);
      return {
        ...question,
        promptClip: buildClip(clipNames.forPrompt(questionId), question.prompt),
        modelAnswerClip: buildClip(
          clipNames.forAnswer(questionId),
          question.modelAnswer,
        ),
        grammarNote: question === body.questions[0] ? body.grammarNote : null,
      };
    },
    contextRead: () => ({
      ...body.context,
      subject: body.context.subject ?? null,
      lines: buildLines(body.context.lines, clipNames.forContextLine),
    }),
    dialogueQuiz: () => ({
      ...body.dialogue,
      lines: buildLines(body.dialogue.lines, clipNames.forDialogueLine),
    }),
    writeEmail: () => ({
      ...body.email,
      keyPhrases,
      modelAnswerClips: getEmailBodyLines(body.email).map((text, index) =>
        buildClip(clipNames.forEmailLine(index), text),
      ),
      wordTexts: words.map(word => word.text),
    }),
  };
}

export function buildLessonRecords(lessonId, {body, clipsByName}) {
  const buildClip = createClipBuilder(lessonId, clipsByName);
  const words = body.words.map(word => buildWord(lessonId, word, buildClip));
  const keyPhrases = body.keyPhrases.map(({purpose, text}, index) => ({
    purpose,
    clip: buildClip(clipNames.forKeyPhrase(index), text),
  }));
  const coachCase = buildCoachCase(lessonId, body.coachCase, words, keyPhrases);
  const payloadBuilders = createPayloadBuilders(
    body,
    words,
    keyPhrases,
    buildClip,
  );
  const requiredSteps = outlineRequiredSteps(lessonId, body).map(
    ({id, type, sourceId}, order) => ({
      id,
      lessonId,
      type,
      order,
      required: true,
      payload: payloadBuilders[type](sourceId),
    }),
  );
  const bonusStep = {
    id: coachCase.stepId,
    lessonId,
    type: 'bonusCoach',
    order: requiredSteps.length,
    required: false,
    payload: {caseId: coachCase.id},
  };
  return {words, coachCase, steps: [...requiredSteps, bonusStep]};
}
