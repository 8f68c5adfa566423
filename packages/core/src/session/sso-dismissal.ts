import { z } from "zod";

import { persisted } from "../storage/persisted";
import { perSession } from "./per-session";

/** Whether the user has asked the list not to mention organisations that single sign-on hides. */
export const ssoDismissalOf = perSession(({ userStore }) =>
  persisted(userStore, "sso-notice-dismissed", z.boolean(), false),
);
