import { useEffect, type ReactNode } from "react";

import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { SheetForm } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { deviceClient } from "@/lib/device-client";
import { showToast } from "@/state/toast";

import { SignInSteps } from "./sign-in-steps";

interface SignInAgainSheetProps extends Pick<SheetProps, "visible" | "onClose"> {
  /** Further choices, under the button. */
  children?: ReactNode;
}

/** Gets a new grant while the present one goes on working. The new session closes the sheet. */
export function SignInAgainSheet({ children, ...sheet }: SignInAgainSheetProps) {
  const client = deviceClient();
  useEffect(() => {
    if (!sheet.visible) return;
    const before = client.session();
    return () => {
      const session = client.session();
      // A sign-in that expires meanwhile hands the attempt on to the Sign-in screen.
      if (!session) return;
      client.cancelSignIn();
      if (session !== before) showToast(`Signed in as ${session.account.login}`);
    };
  }, [client, sheet.visible]);

  return (
    <Sheet {...sheet} title="Sign in again">
      <SheetForm>
        <Text tone="soft">
          If an organisation uses single sign-on, sign in to it on GitHub’s website before you
          approve the code. Your issues, drafts and filters stay on this device.
        </Text>
        <SignInSteps client={client} />
        {children}
      </SheetForm>
    </Sheet>
  );
}
