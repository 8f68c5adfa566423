import { logFault } from "@issue-client/core/faults";
import { plainWords } from "@issue-client/core/markdown/plain-words";
import { createPacer } from "@issue-client/core/scheduling/pacer";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** A post without Markdown's signs. Undefined until it has been parsed. */
export function usePlainWords(text: string | undefined): string | undefined {
  const { clock } = useSession();
  const [read, setRead] = useState<{ text: string; words: string }>();
  useEffect(() => {
    if (text === undefined) return;
    createPacer(clock)
      .begin()
      .run(plainWords(text))
      .then((words) => setRead({ text, words }))
      .catch((error: unknown) => logFault("plain words", error));
  }, [text, clock]);
  return read && read.text === text ? read.words : undefined;
}
