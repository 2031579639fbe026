import {joinChunks} from '../conversation/turns.js';
import {parseJson} from '../parseInput.js';
import {
  buildEvaluationMessages,
  EVALUATION_JSON_SCHEMA,
  evaluationSchema,
} from '../prompts/evaluationPrompt.js';
import {buildRolePlayMessages} from '../prompts/rolePlayPrompt.js';
import {createModelError} from './modelRequests.js';
import {COMPLETION_PATH, streamCompletion} from './streamCompletion.js';

const DEFAULT_TIMEOUTS = {replyMs: 30_000, evaluationMs: 40_000};

// A server that ignores response_format often wraps the object in a code fence.
function extractJsonObject(text) {
  return text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
}

/** The language model, over the OpenAI-compatible chat completions protocol. */
export function createCoachModel({
  providerName,
  endpoint,
  timeouts = DEFAULT_TIMEOUTS,
}) {
  function streamReply(conversation, requestOptions) {
    return streamCompletion(
      endpoint,
      {messages: buildRolePlayMessages(conversation)},
      {...requestOptions, timeoutMs: timeouts.replyMs},
    );
  }

  async function requestEvaluation(conversation, requestOptions) {
    const chunks = streamCompletion(
      endpoint,
      {
        messages: buildEvaluationMessages(conversation),
        response_format: {
          type: 'json_schema',
          json_schema: {
            name: 'evaluation',
            strict: true,
            schema: EVALUATION_JSON_SCHEMA,
          },
        },
      },
      {...requestOptions, timeoutMs: timeouts.evaluationMs},
    );
    const {success, data} = evaluationSchema.safeParse(
      parseJson(extractJsonObject(await joinChunks(chunks))),
    );
    if (!success) {
      throw createModelError(
        COMPLETION_PATH,
        'returned an evaluation that does not match the schema',
      );
    }
    return data;
  }

  function evaluateConversation(conversation, requestOptions) {
    return requestEvaluation(conversation, requestOptions).catch(() =>
      requestEvaluation(conversation, requestOptions),
    );
  }

  return {providerName, streamReply, evaluateConversation};
}
