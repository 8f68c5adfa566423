import type { Review } from "@issue-client/core/contract/review";
import type { Block } from "@issue-client/core/markdown/ast";
import { openDocument, parseMarkdown } from "@issue-client/core/markdown/document";
import { commentedLines } from "@issue-client/core/thread/entries";
import { isSpot, type Destination } from "@issue-client/core/thread/position";
import { isReply, isReview, kindOf, postKey, type Post } from "@issue-client/core/thread/posts";
import { isLong, leadOf, type PostPart, type RowOf } from "@issue-client/core/thread/rows";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MarkdownBlock } from "@/components/markdown/markdown-block";
import { PieceFrame } from "@/components/markdown/piece-frame";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { humanize } from "@/lib/format";

import { Byline } from "./byline";
import { LinkMark } from "./link-mark";
import { isHidden, scopeOf } from "./post-rules";
import { Reactions } from "./reactions";
import { useThreadContext } from "./thread-context";
import { VERDICTS } from "./verdicts";

/** Parsed only now that it is about to be seen. */
function firstBlocks(post: Post): Block[] {
  return isLong(post) ? leadOf(openDocument(post.body).blocks) : parseMarkdown(post.body);
}

export function PostRow({ row }: { row: RowOf<"post"> }) {
  const { post, conversation, ends, news } = row;
  const { opened, open, marks, linkedKey } = useThreadContext();
  const key = postKey(post);
  const hiddenReason =
    isReply(post) && isHidden(post, opened, marks.termsIn(key)) ? post.hiddenReason : null;
  const blocks = hiddenReason === null ? (row.blocks ?? firstBlocks(post)) : [];
  const followsCode = conversation?.comments[0] === post;
  return (
    <Frame part={row}>
      {linkedKey === key && <LinkMark />}
      {news === "first" ? <UnreadDivider /> : !followsCode && <View style={styles.rule} />}
      <View id={key} testID={isReply(post) ? kindOf(post) : "issue-body"}>
        <Byline post={post} isNew={news !== undefined} />
        {isReview(post) && <Verdict review={post} />}
        {hiddenReason !== null ? (
          <View style={styles.end}>
            <Notice
              tone="soft"
              glyph={EyeOff}
              message={`Hidden as ${humanize(hiddenReason)}`}
              action={{ label: "Show", onPress: () => open(key) }}
            />
          </View>
        ) : (
          <>
            <Blocks part={row} blocks={blocks} />
            {ends && blocks.length === 0 && !isReview(post) && (
              <Text tone="secondary" style={styles.empty}>
                {isReply(post) ? "No text" : "No description"}
              </Text>
            )}
            {ends && <PostEnd post={post} />}
          </>
        )}
      </View>
    </Frame>
  );
}

/** A further piece of a long post. */
export function BlockRow({ row }: { row: RowOf<"block"> }) {
  return (
    <Frame part={row}>
      <Blocks part={row} blocks={[row.block]} />
      {row.ends && <PostEnd post={row.post} />}
    </Frame>
  );
}

/** The rows of a conversation each draw their piece of its card. */
function Frame({ part, children }: { part: PostPart; children: ReactNode }) {
  const { post, conversation, ends } = part;
  if (!conversation) return <View style={styles.row}>{children}</View>;
  const closesCard = ends && conversation.comments.at(-1) === post;
  return (
    <View style={[styles.row, closesCard && styles.belowCard]}>
      <PieceFrame continued continues={!closesCard} style={styles.inCard}>
        {children}
      </PieceFrame>
    </View>
  );
}

function Verdict({ review: { verdict, body } }: { review: Review }) {
  if (verdict === "commented") return null;
  return (
    <View style={[styles.verdict, body.trim() !== "" && styles.aboveText]}>
      <Pill {...VERDICTS[verdict]} />
    </View>
  );
}

function Blocks({ part: { post, conversation }, blocks }: { part: PostPart; blocks: Block[] }) {
  const { issue, marks, destination, setMarker, showAnchor } = useThreadContext();
  const { spot, unmarked } = marks;
  const { repoId, number } = issue;
  const anchor = conversation?.anchor;
  const scope = {
    ...scopeOf({ repoId, number }, post, marks.termsIn(postKey(post))),
    commentedLines: anchor ? commentedLines(anchor) : undefined,
    onAnchor: (name: string) => showAnchor(post, name),
  };
  return blocks.map((block) => {
    const holds = (place: Destination | undefined) =>
      place?.postKey === postKey(post) && place.blockKey === block.key;
    const marker = holds(destination) ? setMarker : undefined;
    return (
      <View key={block.key}>
        <MarkdownBlock
          block={block}
          scope={scope}
          currentMatch={holds(spot) ? spot?.match : undefined}
          unmarked={unmarked}
          matchRef={isSpot(destination) ? marker : undefined}
        />
        {marker && !isSpot(destination) && (
          <View ref={marker} collapsable={false} style={styles.outline} />
        )}
      </View>
    );
  });
}

function PostEnd({ post }: { post: Post }) {
  return (
    <View style={styles.end}>
      <Reactions reactions={post.reactions} />
    </View>
  );
}

function UnreadDivider() {
  return (
    <View testID="unread-divider" style={styles.unread}>
      <View style={styles.unreadRule} />
      <Text variant="mono" tone="blue">
        New
      </Text>
      <View style={styles.unreadRule} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.space.gutter },
  inCard: { paddingHorizontal: 12 },
  belowCard: { paddingBottom: theme.space.sm },
  rule: { height: 1, marginTop: theme.space.xs, backgroundColor: theme.colors.hairline },
  unread: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingTop: theme.space.xs,
  },
  unreadRule: { flex: 1, height: 1, backgroundColor: theme.colors.blue },
  verdict: { flexDirection: "row" },
  aboveText: { paddingBottom: theme.space.sm },
  empty: { fontStyle: "italic" },
  end: { paddingBottom: 12 },
  outline: { position: "absolute", top: 0, bottom: 0, width: 0 },
}));
