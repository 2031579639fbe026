import {createCoachModel} from '../../../server/models/createCoachModel.js';
import {createSpeechModel} from '../../../server/models/createSpeechModel.js';
import {encodeWav} from '../../../server/wav.js';
import {buildSpeech, SAMPLE_RATE} from './audioBuilders.js';
import {sendJson, startMockHttpServer} from './mockHttpServer.js';

export const API_KEY = 'mock-provider-key';
export const EVALUATION = {corrections: [], goalReached: true, score: 71};

export function buildWav(seconds = 0.5) {
  return encodeWav({pcm: buildSpeech(seconds), sampleRate: SAMPLE_RATE});
}

export function formatEvent(data) {
  return `data: ${JSON.stringify(data)}\n\n`;
}

export function formatChunk(delta, finishReason = null) {
  return formatEvent({
    id: 'chatcmpl-1',
    object: 'chat.completion.chunk',
    created: 1767225600,
    model: 'language-model',
    choices: [{index: 0, delta, logprobs: null, finish_reason: finishReason}],
  });
}

export function startEventStream(response) {
  response.writeHead(200, {'content-type': 'text/event-stream'});
  response.write(formatChunk({role: 'assistant', content: ''}));
}

export function endEventStream(response, finishReason = 'stop') {
  response.end(`${formatChunk({}, finishReason)}data: [DONE]\n\n`);
}

export function sendCompletion(response, text) {
  startEventStream(response);
  for (const token of text.split(/(?= )/)) {
    response.write(formatChunk({content: token}));
  }
  endEventStream(response);
}

const DEFAULT_HANDLERS = {
  '/v1/chat/completions': (request, response) =>
    sendCompletion(
      response,
      JSON.parse(request.body).response_format
        ? JSON.stringify(EVALUATION)
        : 'I see. What do you suggest?',
    ),
  '/v1/audio/transcriptions': (request, response) =>
    sendJson(response, 200, {text: 'We can start with two countries.'}),
  '/v1/audio/speech': (request, response) => response.end(buildWav()),
};

export function handleProviderRequest(request, response) {
  return DEFAULT_HANDLERS[request.url](request, response);
}

/** Returns the production adapters, pointed at `providerUrl`. */
export function createModels(providerUrl, timeoutMs) {
  const createEndpoint = modelName => ({
    baseUrl: `${providerUrl}/v1`,
    apiKey: API_KEY,
    modelName,
  });
  return {
    coachModel: createCoachModel({
      providerName: 'Mock Provider',
      endpoint: createEndpoint('language-model'),
      timeouts: timeoutMs && {replyMs: timeoutMs, evaluationMs: timeoutMs},
    }),
    speechModel: createSpeechModel({
      transcriptionEndpoint: createEndpoint('transcription-model'),
      speechEndpoint: createEndpoint('speech-model'),
      voiceNames: {female: 'voice-f', male: 'voice-m'},
      timeoutMs,
    }),
  };
}

/** Starts an OpenAI-compatible mock for one test, and returns adapters for it. */
export async function startMockProvider(
  context,
  handleRequest = handleProviderRequest,
  timeoutMs = undefined,
) {
  const requests = [];
  const {url, close} = await startMockHttpServer((request, response) => {
    requests.push(request);
    return handleRequest(request, response);
  });
  context.after(close);
  return {requests, ...createModels(url, timeoutMs)};
}
