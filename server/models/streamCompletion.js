import {createParser} from 'eventsource-parser';
import {z} from 'zod';
import {parseJson} from '../parseInput.js';
import {createModelError, streamModelResponse} from './modelRequests.js';

export const COMPLETION_PATH = '/chat/completions';

const FAILED_FINISH_REASONS = ['content_filter', 'error'];

// `choices` is empty in a chunk that carries only token usage.
const completionChunkSchema = z.object({
  choices: z.array(
    z.object({
      delta: z.object({content: z.string().nullish()}).nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

async function* readEventData(byteChunks) {
  const decoder = new TextDecoder();
  const pendingData = [];
  const parser = createParser({onEvent: event => pendingData.push(event.data)});
  for await (const bytes of byteChunks) {
    parser.feed(decoder.decode(bytes, {stream: true}));
    yield* pendingData.splice(0);
  }
}

function parseChoice(data) {
  const {success, data: chunk} = completionChunkSchema.safeParse(
    parseJson(data),
  );
  if (!success) {
    throw createModelError(
      COMPLETION_PATH,
      'sent an event that is not a completion chunk',
    );
  }
  return chunk.choices[0];
}

/** Yields the text of a chat completion. Throws if it is cut, filtered or empty. */
export async function* streamCompletion(endpoint, parameters, requestOptions) {
  const byteChunks = streamModelResponse(endpoint, {
    ...requestOptions,
    path: COMPLETION_PATH,
    body: {...parameters, model: endpoint.modelName, stream: true},
  });
  let finishReason = null;
  let hasText = false;

  for await (const data of readEventData(byteChunks)) {
    const choice = data === '[DONE]' ? undefined : parseChoice(data);
    finishReason ||= choice?.finish_reason;
    const content = choice?.delta?.content ?? '';
    const text = hasText ? content : content.trimStart();
    if (text !== '') {
      hasText = true;
      yield text;
    }
  }

  if (!finishReason) {
    throw createModelError(COMPLETION_PATH, 'ended without a finish_reason');
  }
  if (FAILED_FINISH_REASONS.includes(finishReason)) {
    throw createModelError(
      COMPLETION_PATH,
      `ended with finish_reason ${finishReason}`,
    );
  }
  if (!hasText) {
    throw createModelError(COMPLETION_PATH, 'returned no text');
  }
}
