import type { IssueRow } from "@issue-client/core/cache/cache";
import { issueKey } from "@issue-client/core/contract/issue";
import type { TextScope } from "@issue-client/core/filter/filter";
import { excerptReaderOf } from "@issue-client/core/list-results/excerpts";
import type { Excerpt } from "@issue-client/core/list-results/excerpt";
import { useEffect, useState } from "react";

import { markedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import { useSession } from "@/state/session";

interface RowExcerptProps {
  row: IssueRow;
  terms: string[];
  scopes: TextScope[];
}

const BLANK_LINE = "\u00a0";

/** One line around the match. It holds its place while it loads, so the rows below do not jump. */
export function RowExcerpt({ row, terms, scopes }: RowExcerptProps) {
  const read = excerptReaderOf(useSession());
  const [loaded, setLoaded] = useState<{ key: string; excerpt: Excerpt | null }>();
  useEffect(
    () => read(row, terms, (excerpt) => setLoaded({ key: issueKey(row), excerpt }), scopes),
    [read, row, terms, scopes],
  );

  // Rows are recycled, so what was loaded may be another issue's.
  const excerpt = loaded?.key === issueKey(row) ? loaded.excerpt : undefined;
  if (excerpt === null) return null;
  return (
    <Text testID="row-excerpt" variant="small" tone="secondary" numberOfLines={1}>
      {excerpt ? markedText(excerpt.text, 0, excerpt) : BLANK_LINE}
    </Text>
  );
}
