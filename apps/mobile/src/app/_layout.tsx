export { AppRoot as default } from "@/components/shell/app-root";
export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

// A link to an issue opens with the list beneath it.
export const unstable_settings = { anchor: "(drawer)" };
