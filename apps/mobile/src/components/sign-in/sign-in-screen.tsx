import type { Client } from "@issue-client/core/session/client";
import { useSelector } from "@legendapp/state/react";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useEffect, useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { DeviceCode } from "./device-code";
import { Welcome } from "./welcome";

export function SignInScreen({ client }: { client: Client }) {
  const state = useSelector(client.signIn$);
  const [isDemo, setIsDemo] = useState(false);

  useEffect(() => {
    // A backend that is down is reported when the user tries to sign in.
    client.api.health().then(
      ({ mode }) => setIsDemo(mode === "demo"),
      () => {},
    );
    return () => client.cancelSignIn();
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
      {state.step === "failed" && <Notice tone="red" glyph={CircleAlert} message={state.message} />}
      {state.step === "waiting" ? (
        <DeviceCode
          userCode={state.userCode}
          verificationUri={state.verificationUri}
          onCancel={() => client.cancelSignIn()}
        />
      ) : (
        <Button
          kind="primary"
          label={state.step === "failed" ? "Retry" : "Sign in"}
          busy={state.step === "starting"}
          onPress={() => void client.signIn()}
        />
      )}
    </Welcome>
  );
}
