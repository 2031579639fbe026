/** Removes the timestamps, which stay on the device. */
export function getRequestTurns(turns) {
  return turns.map(({role, text}) => ({role, text}));
}
