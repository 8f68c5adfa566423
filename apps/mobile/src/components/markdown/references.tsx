import type { IssueLink } from "@issue-client/core/contract/issue";
import { shortLabel } from "@issue-client/core/markdown/short-links";
import { use, type ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { titleText } from "@/components/ui/title-text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { openIssue } from "@/lib/navigation";

import { inLine, LineContext } from "./in-line";
import { cachedRow, InlineLink, Link, useLinkTarget } from "./links";
import { previewIssue } from "./previewed-issue";
import { usePlace } from "./scope";

const ICON_SIZE = 16;

interface ReferenceProps {
  repoName: string | null;
  number: number;
  children: ReactNode;
}

/** `#7`, `GH-7` or `acme/tool#7`. One that is not cached looks like plain text, but can be held. */
export function Reference({ repoName: written, number, children }: ReferenceProps) {
  const { repository } = usePlace();
  const { inListItem } = use(LineContext);
  const link = { repoName: written ?? repository.fullName, number };
  const repoName = useCacheValue((cache) => cachedRow(cache, link)?.repoName);
  const isTitled = inListItem && repoName !== undefined;
  return (
    <InlineLink
      kind={isTitled ? "titled" : "link"}
      onPress={repoName === undefined ? undefined : () => openIssue({ repoName, number })}
      onHold={() => previewIssue(link)}
    >
      {isTitled && <StateAndTitle link={link} />}
      {children}
    </InlineLink>
  );
}

function StateAndTitle({ link }: { link: IssueLink }) {
  const row = useCacheValue((cache) => cachedRow(cache, link));
  if (!row) return null;
  const { text, glyph, tone } = stateLook(row);
  return (
    <>
      <View accessible role="img" aria-label={text} style={inLine(ICON_SIZE, ICON_SIZE)}>
        <Icon glyph={glyph} size={ICON_SIZE} tone={tone} />
      </View>
      <Text style={styles.title}>
        {"\u00a0"}
        {titleText(row.title)}{" "}
      </Text>
    </>
  );
}

interface BareUrlProps {
  href: string;
  inFull: boolean;
  children: ReactNode;
}

/** As on the website, a README's addresses stay as they were written. */
export function BareUrl({ href, inFull, children }: BareUrlProps) {
  const place = usePlace();
  const short = place.readme ? undefined : shortLabel(href, place);
  const target = useLinkTarget(short && href);
  const label = inFull ? children : (short ?? children);
  const issue = target?.kind === "issue" && !target.post ? target.issue : undefined;
  const isCached = useCacheValue((cache) => !!issue && !!cachedRow(cache, issue));
  if (issue && isCached) return <Reference {...issue}>{label}</Reference>;
  return <Link href={href}>{label}</Link>;
}

const styles = StyleSheet.create(({ colors }) => ({
  title: { color: colors.text, fontWeight: "600" },
}));
