import { REPLY_HEADERS } from "@issue-client/core/contract/replies";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";

export const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web and Unistyles write their style sheets at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "https:", "data:", "blob:"],
    fontSrc: ["'self'"],
    // Pictures are fetched ahead for reading offline.
    connectSrc: [
      "'self'",
      "https://*.githubusercontent.com",
      "https://*.githubassets.com",
      "https://github.com",
    ],
    manifestSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  // In development the app, on Metro's port, shows the demo's images from this one.
  crossOriginResourcePolicy: "cross-origin",
  // Without the default includeSubDomains, which would bind hosts that are not ours.
  strictTransportSecurity: "max-age=15552000",
  xFrameOptions: "DENY",
});

const LOOPBACK_NAMES = new Set(["localhost", "127.0.0.1", "[::1]"]);

/** Admits Metro, which serves the app in development from another port of the same machine. */
export const developmentCors = cors({
  origin(origin, c) {
    if (!URL.canParse(origin)) return null;
    const { hostname } = new URL(origin);
    const isLocal = LOOPBACK_NAMES.has(hostname) || hostname === new URL(c.req.url).hostname;
    return isLocal ? origin : null;
  },
  allowMethods: ["GET", "POST", "PATCH"],
  allowHeaders: ["authorization", "content-type", "if-none-match"],
  exposeHeaders: ["etag", "retry-after", ...Object.values(REPLY_HEADERS)],
  maxAge: 7200,
});
