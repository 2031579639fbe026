import {clipNames, getAudioFile, getEmailBodyLines} from '../../src/course/clipNames.js';
import {buildId} from '../../src/course/ids.js';

// The male voice is the clearer one on single words.
const WORD_VOICE = 'male';
const LEARNER_VOICE = 'male';
const PARTNER_VOICE = 'female';

const alternateVoice = index => (index % 2 === 0 ? 'female' : 'male');

function listLineClips(sectionKey, {speakers, lines}, getClipName) {
  return lines.map(({speakerIndex, text}, index) => ({
    name: getClipName(index),
    key: `${sectionKey}.lines[${index}].text`,
    text,
    voice: speakers[speakerIndex].voice,
  }));
}

/** Lists every spoken text of a lesson. `key` is the path of the text in the lesson file. */
export function listClips({id: lessonId, body}) {
  return [
    ...body.words.flatMap((word, index) => [
      {name: clipNames.forWord(word.id), key: `words[${index}].text`, text: word.text, voice: WORD_VOICE, taughtWord: word, isCitationForm: true},
      {name: clipNames.forExample(word.id), key: `words[${index}].exampleSentence`, text: word.exampleSentence, voice: alternateVoice(index), taughtWord: word},
    ]),
    ...body.keyPhrases.map(({text}, index) => ({name: clipNames.forKeyPhrase(index), key: `keyPhrases[${index}].text`, text, voice: alternateVoice(index)})),
    ...body.questions.flatMap((question, index) => [
      {name: clipNames.forPrompt(question.id), key: `questions[${index}].prompt`, text: question.prompt, voice: PARTNER_VOICE},
      {name: clipNames.forAnswer(question.id), key: `questions[${index}].modelAnswer`, text: question.modelAnswer, voice: LEARNER_VOICE},
    ]),
    ...listLineClips('context', body.context, clipNames.forContextLine),
    ...listLineClips('dialogue', body.dialogue, clipNames.forDialogueLine),
    ...getEmailBodyLines(body.email).map((text, index) => ({name: clipNames.forEmailLine(index), key: `email.modelAnswer[${index + 1}]`, text, voice: LEARNER_VOICE})),
  ].map(clip => ({...clip, id: buildId(lessonId, clip.name), audioFile: getAudioFile(lessonId, clip.name)}));
}
