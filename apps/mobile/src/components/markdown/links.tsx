import type { IssueCache, IssueRow } from "@issue-client/core/cache/cache";
import type { IssueLink } from "@issue-client/core/contract/issue";
import { classifyLink, commitUrl, type LinkTarget } from "@issue-client/core/markdown/links";
import { qualifierText } from "@issue-client/core/query-syntax/edit";
import { use, type ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tint } from "@/constants/theme";
import { openExternal, openIssue, searchFor } from "@/lib/navigation";
import { useSession } from "@/state/session";

import { pressOrHold } from "./press-or-hold";
import { previewIssue, type PreviewedIssue } from "./previewed-issue";
import { ScopeContext, usePlace } from "./scope";

export function cachedRow(cache: IssueCache, link: IssueLink): IssueRow | undefined {
  const repository = cache.repositoryNamed(link.repoName);
  return repository && cache.row({ repoId: repository.id, number: link.number });
}

/** In the app if it is cached, and otherwise on GitHub. */
export function openAnywhere(cache: IssueCache, { post, url, ...link }: PreviewedIssue): void {
  const row = cachedRow(cache, link);
  if (row) openIssue({ repoName: row.repoName, number: row.number }, { post });
  else openExternal(url);
}

/** Undefined for a link that must not open. */
export function useLinkTarget(href: string | undefined): LinkTarget | undefined {
  const place = usePlace();
  return href === undefined ? undefined : classifyLink(href, place);
}

/** What a tap on a link does. */
export function useFollow(target: LinkTarget | undefined): (() => void) | undefined {
  const { cache } = useSession();
  const { onAnchor } = use(ScopeContext);
  if (!target) return;
  return () => {
    if (target.kind === "anchor") return onAnchor?.(target.name);
    if (target.kind === "issue") return openAnywhere(cache, { ...target.issue, ...target });
    openExternal(target.url);
  };
}

interface InlineLinkProps {
  /** Without it, the words look like plain text. */
  onPress: (() => void) | undefined;
  onHold?: () => void;
  kind?: "link" | "mention" | "titled";
  children: ReactNode;
}

export function InlineLink({ onPress, onHold, kind = "link", children }: InlineLinkProps) {
  if (!onPress && !onHold) return children;
  return (
    <Text
      role={onPress ? "link" : "none"}
      {...(onHold ? pressOrHold(onPress, onHold) : { onPress })}
      style={onPress && styles[kind]}
    >
      {children}
    </Text>
  );
}

export function Link({ href, children }: { href: string; children: ReactNode }) {
  const target = useLinkTarget(href);
  const onHold = target?.kind === "issue" ? () => previewIssue(target.issue, target) : undefined;
  return (
    <InlineLink onPress={useFollow(target)} onHold={onHold}>
      {children}
    </InlineLink>
  );
}

interface CommitProps {
  id: string;
  repoName: string | null;
  children: ReactNode;
}

export function Commit({ id, repoName, children }: CommitProps) {
  return <Link href={commitUrl(id, repoName, usePlace())}>{children}</Link>;
}

export function Mention({ login, children }: { login: string; children: ReactNode }) {
  return (
    <InlineLink kind="mention" onPress={() => searchFor(qualifierText("author", login))}>
      {children}
    </InlineLink>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  link: {
    color: colors.blue,
    textDecorationLine: "underline",
    textDecorationColor: tint(colors.blue, 0.4),
    _web: { textUnderlineOffset: 3 },
  },
  mention: { color: colors.blue, fontWeight: "600" },
  titled: { color: colors.blue },
}));
