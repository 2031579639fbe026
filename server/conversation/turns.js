import {MAX_TURN_LENGTH} from '../../protocol/limits.js';

export function getLearnerTurns(turns) {
  return turns.filter(turn => turn.role === 'user');
}

/** Cuts a model's text to what the app may send back as a turn. */
export function truncateTurn(text) {
  return text.trim().slice(0, MAX_TURN_LENGTH).toWellFormed().trim();
}

/** Passes `chunks` through, and stops the source at the length of one turn. */
export async function* limitReplyLength(chunks) {
  let remainingLength = MAX_TURN_LENGTH;
  for await (const chunk of chunks) {
    yield chunk.slice(0, remainingLength);
    remainingLength -= chunk.length;
    if (remainingLength <= 0) {
      return;
    }
  }
}

export async function joinChunks(chunks) {
  let text = '';
  for await (const chunk of chunks) {
    text += chunk;
  }
  return text;
}
