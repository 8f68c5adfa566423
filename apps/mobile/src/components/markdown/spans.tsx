import type { Span } from "@issue-client/core/markdown/ast";
import { shortCommitId } from "@issue-client/core/markdown/short-links";
import { Fragment, use, type ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { markedText, type Matches } from "@/components/ui/marked-text";

import { Emoji } from "./emoji";
import { Commit, Link, Mention } from "./links";
import { InlinePicture } from "./picture";
import { BareUrl, Reference } from "./references";
import { MatchContext } from "./scope";

/** A longer `<sub>` is small print, which has to wrap and so stays on the line. */
const SHIFTED_LENGTH = 8;

/** The inline content of a `Text`. */
export function Spans({ spans }: { spans: Span[] }) {
  const matches = use(MatchContext);
  return groupByLink(spans).map(({ href, members }, index) => {
    const content = members.map((span, at) => (
      <Fragment key={at}>{formatted(span, contentOf(span, matches))}</Fragment>
    ));
    return href === undefined ? (
      content
    ) : (
      <Link key={index} href={href}>
        {content}
      </Link>
    );
  });
}

/** A link with several formats in it is still one link. Pictures follow their links themselves. */
function groupByLink(spans: Span[]) {
  const groups: { href: string | undefined; members: Span[] }[] = [];
  for (const span of spans) {
    const href = span.entity?.kind === "picture" ? undefined : span.href;
    const last = groups[groups.length - 1];
    if (last && last.href === href) last.members.push(span);
    else groups.push({ href, members: [span] });
  }
  return groups;
}

function contentOf({ text, offset, entity }: Span, matches: Matches): ReactNode {
  const words = markedText(text, offset, matches);
  // A match has to stay visible, so its text is neither shortened nor replaced by an image.
  const isMarked = matches.matches.some(
    ({ start, end }) => start < offset + text.length && end > offset,
  );
  switch (entity?.kind) {
    case "url":
      return (
        <BareUrl href={entity.href} inFull={isMarked}>
          {words}
        </BareUrl>
      );
    case "reference":
      return (
        <Reference repoName={entity.repoName} number={entity.number}>
          {words}
        </Reference>
      );
    case "mention":
      return <Mention login={entity.login}>{words}</Mention>;
    case "hash":
      return <Text style={styles.hash}>{words}</Text>;
    case "commit":
      return (
        <Commit id={entity.id} repoName={entity.repoName}>
          <Text style={isMarked ? styles.hash : styles.commit}>
            {isMarked ? words : text.replace(entity.id, shortCommitId)}
          </Text>
        </Commit>
      );
    case "emoji":
      return isMarked ? words : <Emoji shortcode={entity.shortcode} />;
    case "picture":
      return <InlinePicture picture={entity.picture} />;
    default:
      return words;
  }
}

function formatted({ text, formats, href }: Span, content: ReactNode): ReactNode {
  if (formats.length === 0) return content;
  const style = formats.map((format) => styles[format]);
  const shift = formats.find((format) => format === "sub" || format === "sup");
  if (shift && text.length <= SHIFTED_LENGTH) {
    // A phone cannot move nested text off the baseline, but it can move a view that stands in it.
    return (
      <View style={shift === "sup" ? styles.raised : styles.lowered}>
        <Text style={[href === undefined ? styles.shifted : styles.shiftedLink, style]}>
          {content}
        </Text>
      </View>
    );
  }
  const padding = formats.includes("key") ? "\u202f" : "";
  return (
    <Text style={style}>
      {padding}
      {content}
      {padding}
    </Text>
  );
}

const styles = StyleSheet.create(({ colors, fonts, radius }) => ({
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  strike: { textDecorationLine: "line-through" },
  underline: { textDecorationLine: "underline" },
  code: {
    fontFamily: fonts.mono,
    fontSize: 14,
    backgroundColor: colors.hairline,
    _web: { fontSize: "0.875em", borderRadius: radius.sm, paddingInline: 3, paddingBlock: 1 },
  },
  key: {
    fontFamily: fonts.monoMedium,
    fontSize: 13,
    backgroundColor: colors.selected,
    _web: { borderRadius: radius.sm, boxShadow: `0 1px 0 ${colors.outline}`, paddingBlock: 1 },
  },
  verbatim: { fontFamily: fonts.mono, fontSize: 13 },
  // Small enough for its 40 digits to fit one line of a phone.
  hash: { fontFamily: fonts.mono, fontSize: 12 },
  commit: { fontFamily: fonts.mono, fontSize: 14 },
  small: { fontSize: 13 },
  sub: { fontSize: 12 },
  sup: { fontSize: 12 },
  shifted: { color: colors.text },
  shiftedLink: { color: colors.blue },
  raised: { transform: [{ translateY: -4 }] },
  lowered: { transform: [{ translateY: 4 }] },
}));
