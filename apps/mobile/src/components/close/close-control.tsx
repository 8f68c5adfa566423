import { stateChangesOf, type StateChange } from "@issue-client/core/actions/state-changes";
import { canChangeState } from "@issue-client/core/actions/write-block";
import type { Issue } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useSession } from "@/state/session";
import { showToast } from "@/state/toast";

import { CloseSheet } from "./close-sheet";

interface CloseControlProps extends Pick<ButtonProps, "kind" | "style"> {
  repository: Repository;
  issue: Issue;
}

/** Close, which asks how, or Reopen. Nothing, for those who may do neither. */
export function CloseControl({ repository, issue, ...look }: CloseControlProps) {
  const changes = stateChangesOf(useSession());
  const pending = useSelector(() => changes.pending(issue));
  const [asking, setAsking] = useState(false);
  if (!canChangeState(repository, issue)) return null;

  async function change(how: StateChange) {
    setAsking(false);
    const outcome = await changes.change(issue, how);
    if (outcome) showToast(outcome.message, outcome.done ? "info" : "error");
  }

  // The button keeps its name until GitHub has answered.
  const closes = pending ? pending !== "reopened" : issue.state === "open";
  return (
    <>
      <Button
        {...look}
        label={closes ? "Close" : "Reopen"}
        disabled={pending !== undefined}
        onPress={() => (closes ? setAsking(true) : void change("reopened"))}
      />
      <CloseSheet
        issue={issue}
        visible={asking}
        onClose={() => setAsking(false)}
        // The sheet's rows can still be tapped while it slides away.
        onChoose={(how) => asking && void change(how)}
      />
    </>
  );
}
