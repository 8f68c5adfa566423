import type { Client } from "@issue-client/core/session/client";
import { useSelector } from "@legendapp/state/react";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useEffect, useState } from "react";

import { Notice } from "@/components/ui/notice";
import { openExternal } from "@/lib/navigation";

import { SignInSteps } from "./sign-in-steps";
import { StoredAccounts } from "./stored-accounts";
import { Welcome } from "./welcome";

export function SignInScreen({ client }: { client: Client }) {
  const state = useSelector(client.signIn$);
  const revokeUrl = useSelector(client.revokeUrl$);
  const [isDemo, setIsDemo] = useState(false);
  const resting = state.step === "idle" || state.step === "failed";

  useEffect(() => {
    // A backend that is down is reported when the user tries to sign in.
    client.api.health().then(
      ({ mode }) => setIsDemo(mode === "demo"),
      () => {},
    );
    return client.cancelSignIn;
  }, [client]);

  return (
    <Welcome
      title="Github Issue Client"
      message="All your issues on this device, to search and read at once, even offline."
    >
      {isDemo && (
        <Notice
          tone="blue"
          glyph={FlaskConical}
          message="This is a demo. It talks to a stand-in for GitHub, and needs no account."
        />
      )}
      {state.step === "idle" && state.expired && (
        <Notice message="Please sign in again. Your issues and drafts are still on this device." />
      )}
      {resting && revokeUrl !== null && (
        <Notice
          message="You are signed out here, but GitHub could not be told to end the sign-in."
          action={{ label: "Revoke it", onPress: () => openExternal(revokeUrl) }}
        />
      )}
      <SignInSteps client={client} />
      {resting && <StoredAccounts client={client} />}
    </Welcome>
  );
}
