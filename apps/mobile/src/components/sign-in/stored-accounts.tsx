import type { Account, Client } from "@issue-client/core/session/client";
import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheet-form";
import { removeAccount } from "@/lib/account";
import { showFailure, showToast } from "@/state/toast";

/** Offers to wipe what accounts that are no longer signed in have left on the device. */
export function StoredAccounts({ client }: { client: Client }) {
  const accounts = useSelector(client.storedAccounts$);
  return accounts.map((account) => (
    <RemoveAccount key={`${account.mode}.${account.id}`} account={account} />
  ));
}

function RemoveAccount({ account }: { account: Account }) {
  const [asking, setAsking] = useState(false);
  const label = `Remove ${account.login}’s data`;
  return (
    <>
      <Button kind="quiet" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={`${label}?`}
        message="This account’s cached issues, unsent drafts, saved filters and settings will be removed from this device. To keep them, sign in again instead."
        confirmLabel="Remove"
        onConfirm={() => void removeAccount(account).then(() => showToast("Removed"), showFailure)}
      />
    </>
  );
}
