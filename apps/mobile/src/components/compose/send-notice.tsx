import type { Draft } from "@issue-client/core/drafts/draft";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";

import { Notice } from "@/components/ui/notice";

import { DepartureNotice } from "./departure-notice";

interface SendNoticeProps {
  draft: Draft | undefined;
  saveError: string | undefined;
  /** Why the target cannot be written to. */
  block: string | null;
  /** An earlier send ended in doubt, and the running one is looking into it. */
  checking: boolean;
  onRetry: () => void;
}

/** Says the one thing that matters most about a draft that has not gone out. */
export function SendNotice({ draft, saveError, block, checking, onRetry }: SendNoticeProps) {
  if (saveError)
    return <Notice tone="red" glyph={CircleAlert} message={`Not saved. ${saveError}`} />;
  if (block) return <Notice glyph={Lock} message={block} />;
  if (checking) {
    return (
      <Notice
        tone="blue"
        message="Making sure that it is not posted twice. This can take half a minute."
      />
    );
  }
  if (!draft?.error) return null;
  if (draft.departure) {
    return <DepartureNotice draft={draft} departure={draft.departure} message={draft.error} />;
  }
  const retry = draft.status === "failed" ? { label: "Retry", onPress: onRetry } : undefined;
  return <Notice glyph={CircleAlert} message={draft.error} action={retry} />;
}
