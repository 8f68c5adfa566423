import { systemClock, type Clock } from "@issue-client/core/scheduling/clock";

const waiting: (() => void)[] = [];
const channel = new MessageChannel();
channel.port1.onmessage = () => waiting.shift()?.();

/** Browsers delay nested timers by 4 ms, and by a second in a hidden tab; a message is not delayed. */
export const deviceClock: Clock = {
  ...systemClock,
  yield: () =>
    new Promise((resolve) => {
      waiting.push(resolve);
      channel.port2.postMessage(null);
    }),
};
