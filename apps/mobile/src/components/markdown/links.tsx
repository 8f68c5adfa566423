import type { IssueCache } from "@issue-client/core/cache/cache";
import type { IssueLink } from "@issue-client/core/contract/issue";
import { classifyLink, shortLabel } from "@issue-client/core/markdown/links";
import { qualifierText } from "@issue-client/core/query-syntax/edit";
import { use, type ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tint } from "@/constants/theme";
import { useCacheValue } from "@/hooks/use-cache-value";
import { openExternal, openIssue, searchFor } from "@/lib/navigation";
import { useSession } from "@/state/session";

import { ScopeContext, usePlace } from "./scope";

/** The repository's name as GitHub spells it, if the issue is cached. */
function cachedRepoName(cache: IssueCache, { repoName, number }: IssueLink): string | undefined {
  const repository = cache.repositoryNamed(repoName);
  return repository && cache.row({ repoId: repository.id, number }) && repository.fullName;
}

/** What a tap on a link does, or undefined for a link that must not open. */
export function useFollow(href: string | undefined): (() => void) | undefined {
  const { cache } = useSession();
  const { onAnchor } = use(ScopeContext);
  const place = usePlace();
  const target = href === undefined ? undefined : classifyLink(href, place);
  if (!target) return;
  return () => {
    if (target.kind === "anchor") return onAnchor?.(target.name);
    const repoName = target.kind === "issue" && cachedRepoName(cache, target.issue);
    if (repoName) openIssue({ ...target.issue, repoName }, { commentId: target.commentId });
    else openExternal(target.url);
  };
}

interface InlineLinkProps {
  /** Without it, the words show as plain text. */
  onPress: (() => void) | undefined;
  kind?: "link" | "mention";
  children: ReactNode;
}

export function InlineLink({ onPress, kind = "link", children }: InlineLinkProps) {
  if (!onPress) return children;
  return (
    <Text role="link" onPress={onPress} style={styles[kind]}>
      {children}
    </Text>
  );
}

export function Link({ href, children }: { href: string; children: ReactNode }) {
  return <InlineLink onPress={useFollow(href)}>{children}</InlineLink>;
}

interface BareUrlProps {
  href: string;
  inFull: boolean;
  children: ReactNode;
}

export function BareUrl({ href, inFull, children }: BareUrlProps) {
  const place = usePlace();
  return <Link href={href}>{(inFull ? undefined : shortLabel(href, place)) ?? children}</Link>;
}

interface ReferenceProps {
  repoName: string | null;
  number: number;
  children: ReactNode;
}

export function Reference({ repoName: written, number, children }: ReferenceProps) {
  const { repository } = usePlace();
  const repoName = useCacheValue((cache) =>
    cachedRepoName(cache, { repoName: written ?? repository.fullName, number }),
  );
  const open = repoName === undefined ? undefined : () => openIssue({ repoName, number });
  return <InlineLink onPress={open}>{children}</InlineLink>;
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
}));
