import {createStore} from 'zustand';
import {getProblem} from '../../domain/coachProblem.js';

export const SLOW_RESPONSE_MS = 15 * 1000;
export const SLOW_PROBLEM = {kind: 'slow'};

const IDLE_STATUS = {isPending: false, problem: null};

/** Runs one coach request at a time, and publishes {isPending, problem} in statusStore. */
export function createRequestTracker(billing) {
  const statusStore = createStore(() => IDLE_STATUS);
  let activeController = null;
  let slowTimer;

  function cancelRequest() {
    clearTimeout(slowTimer);
    activeController?.abort();
    statusStore.setState(IDLE_STATUS);
  }

  /** Cancels the pending request, whose callbacks never run, and calls send({proof, signal}). */
  async function sendRequest(send, {onResponse, onProblem, onSlow}) {
    cancelRequest();
    activeController = new AbortController();
    const {signal} = activeController;
    statusStore.setState({isPending: true});
    slowTimer = setTimeout(() => {
      statusStore.setState({problem: SLOW_PROBLEM});
      onSlow?.();
    }, SLOW_RESPONSE_MS);

    let response;
    let problem = null;
    try {
      response = await send({proof: await billing.getPurchaseProof(), signal});
    } catch (error) {
      problem = getProblem(error);
    }
    if (signal.aborted) {
      return;
    }
    clearTimeout(slowTimer);
    statusStore.setState({isPending: false, problem});
    if (problem) {
      onProblem?.(problem);
    } else {
      onResponse(response);
    }
  }

  return {statusStore, sendRequest, cancelRequest};
}
