import FormData from 'form-data';
import {parseJson} from '../parseInput.js';
import {encodeWav, repairWav} from '../wav.js';
import {createModelError, readModelResponse} from './modelRequests.js';

const TRANSCRIPTION_PATH = '/audio/transcriptions';
const SPEECH_PATH = '/audio/speech';
const WAV_MIME_TYPE = 'audio/wav';
const DEFAULT_TIMEOUT_MS = 20_000;

// For noise, transcribers return "[BLANK_AUDIO]", "[Music]" or bare punctuation.
function removeAnnotations(text) {
  const spokenText = text.replace(/\s*\[[^[\]]*\]/g, '');
  return /[\p{L}\p{N}]/u.test(spokenText) ? spokenText : '';
}

/** Transcription and speech, over the OpenAI-compatible audio protocol. */
export function createSpeechModel({
  transcriptionEndpoint,
  speechEndpoint,
  voiceNames,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  async function transcribeSpeech(utterance, requestOptions) {
    const form = new FormData();
    form.append('model', transcriptionEndpoint.modelName);
    // Without it, accented English is often transcribed in the speaker's first language.
    form.append('language', 'en');
    form.append('response_format', 'json');
    form.append('file', encodeWav(utterance), {
      filename: 'utterance.wav',
      contentType: WAV_MIME_TYPE,
    });
    const response = await readModelResponse(transcriptionEndpoint, {
      ...requestOptions,
      path: TRANSCRIPTION_PATH,
      body: form,
      timeoutMs,
    });
    const text = parseJson(response.toString())?.text;
    if (typeof text !== 'string') {
      throw createModelError(TRANSCRIPTION_PATH, 'returned no text property');
    }
    return removeAnnotations(text);
  }

  async function synthesizeSpeech({text, voice}, requestOptions) {
    const response = await readModelResponse(speechEndpoint, {
      ...requestOptions,
      path: SPEECH_PATH,
      body: {
        model: speechEndpoint.modelName,
        input: text,
        voice: voiceNames[voice],
        response_format: 'wav',
      },
      timeoutMs,
    });
    const clip = repairWav(response);
    if (!clip) {
      throw createModelError(SPEECH_PATH, 'returned audio that is not WAV');
    }
    return {...clip, mimeType: WAV_MIME_TYPE};
  }

  return {transcribeSpeech, synthesizeSpeech};
}
