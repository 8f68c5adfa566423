import { findBrowser } from "../../scripts/lib/browser.mjs";

export const LAUNCH_OPTIONS = {
  executablePath: findBrowser(),
  // Real issues are full of links and images; no name may resolve, whatever a page asks for.
  args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  locale: "en-GB",
  permissions: ["clipboard-read", "clipboard-write"],
};
