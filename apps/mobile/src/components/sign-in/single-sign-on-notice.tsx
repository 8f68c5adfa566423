import { ssoDismissalOf } from "@issue-client/core/session/sso-dismissal";
import { useSelector } from "@legendapp/state/react";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useSyncState } from "@/hooks/use-sync-state";
import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

import { SignInAgainSheet } from "./sign-in-again-sheet";

/** Some people can never reach such an organisation, so the list's copy is `dismissible`. */
export function SingleSignOnNotice({ dismissible = false }: { dismissible?: boolean }) {
  const dismissal = ssoDismissalOf(useSession());
  const dismissed = useSelector(() => dismissal.get());
  const hidden = useSyncState((state) => state.hiddenBySso);
  const [asking, setAsking] = useState(false);

  function dismiss() {
    setAsking(false);
    orToast(() => dismissal.set(true));
  }

  return (
    <>
      {hidden && !(dismissible && dismissed) && (
        <Notice
          glyph={KeyRound}
          message="Organisations that use single sign-on are missing"
          action={{ label: "Sign in again", onPress: () => setAsking(true) }}
        />
      )}
      <SignInAgainSheet visible={asking} onClose={() => setAsking(false)}>
        {dismissible && (
          <Button kind="quiet" label="Mention it only in Repositories" onPress={dismiss} />
        )}
      </SignInAgainSheet>
    </>
  );
}
