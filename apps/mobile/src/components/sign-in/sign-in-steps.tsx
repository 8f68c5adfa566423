import type { Client } from "@issue-client/core/session/client";
import { useSelector } from "@legendapp/state/react";
import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { DeviceCode } from "./device-code";

/** The button that starts the device flow, then its code, or why it failed. */
export function SignInSteps({ client }: { client: Client }) {
  const state = useSelector(client.signIn$);
  if (state.step === "waiting") {
    return (
      <DeviceCode
        userCode={state.userCode}
        verificationUri={state.verificationUri}
        onCancel={client.cancelSignIn}
      />
    );
  }
  return (
    <>
      {state.step === "failed" && <Notice tone="red" glyph={CircleAlert} message={state.message} />}
      <Button
        kind="primary"
        label={state.step === "failed" ? "Retry" : "Sign in"}
        busy={state.step === "starting"}
        onPress={() => void client.signIn()}
      />
    </>
  );
}
