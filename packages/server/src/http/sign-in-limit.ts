import { isIPv6 } from "node:net";

import { ApiError } from "@issue-client/core/api/error";
import type { MiddlewareHandler } from "hono";
import { expandIPv6 } from "hono/utils/ipaddr";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

import { clientAddress } from "./client";

/** Per address and minute. One sign-in is one start, then a poll every five seconds. */
export const SIGN_IN_LIMITS = { starts: 60, tokenCalls: 300 };

/** One IPv6 subscriber holds a whole /64. */
function subscriberOf(address: string): string {
  if (!isIPv6(address) || address.includes(".")) return address;
  return expandIPv6(address).split(":", 4).join(":");
}

/** GitHub's sign-in allowance belongs to the OAuth app, so one client must not spend it all. */
export function signInLimit(proxies: number): MiddlewareHandler {
  const starts = new RateLimiterMemory({ points: SIGN_IN_LIMITS.starts, duration: 60 });
  const tokenCalls = new RateLimiterMemory({ points: SIGN_IN_LIMITS.tokenCalls, duration: 60 });
  return async (c, next) => {
    const limiter = c.req.path === "/api/auth/device" ? starts : tokenCalls;
    await limiter.consume(subscriberOf(clientAddress(c, proxies))).catch((over: RateLimiterRes) => {
      c.header("cache-control", "no-store");
      throw new ApiError({
        code: "rate_limited",
        message: "Too many sign-in attempts. Try again in a minute.",
        retryAfter: Math.max(1, Math.ceil(over.msBeforeNext / 1000)),
      });
    });
    await next();
  };
}
