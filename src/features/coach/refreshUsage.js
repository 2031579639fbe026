/** Updates the cached allowance after a session has used some of it. */
export async function refreshUsage({billing, coachClient}, store) {
  try {
    const proof = await billing.getPurchaseProof();
    store.getState().applyCoachUsage(await coachClient.fetchUsage({proof}));
  } catch {
    // The next Case brief fetches the usage again and shows any problem.
  }
}
