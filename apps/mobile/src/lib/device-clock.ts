export { systemClock as deviceClock } from "@issue-client/core/scheduling/clock";
