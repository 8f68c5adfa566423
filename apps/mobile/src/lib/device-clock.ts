export { systemClock as deviceClock } from "@issue-client/core/clock";
