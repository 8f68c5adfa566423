import { systemClock, type Clock } from "@issue-client/core/scheduling/clock";

/**
 * On a phone a timer waits for the next frame, which would leave long work a third of the thread,
 * and Android stops timers in the background. An idle callback runs as soon as input and rendering
 * have had their turn.
 */
export const deviceClock: Clock = {
  ...systemClock,
  yield: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
