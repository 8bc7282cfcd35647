/** Replaces any asynchronous method of a service. */
export function rejectCall(): Promise<never> {
  return Promise.reject(new Error('simulated service failure'));
}
