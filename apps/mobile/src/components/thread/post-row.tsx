import type { Block } from "@issue-client/core/markdown/ast";
import { openDocument, parseMarkdown } from "@issue-client/core/markdown/document";
import { isSpot, type Destination } from "@issue-client/core/thread/position";
import { isComment, postKey, type Post } from "@issue-client/core/thread/posts";
import { isLong, leadOf } from "@issue-client/core/thread/rows";
import EyeOff from "lucide-react-native/icons/eye-off";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MarkdownBlock } from "@/components/markdown/markdown-block";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { humanize } from "@/lib/format";

import { Byline } from "./byline";
import { LinkMark } from "./link-mark";
import { isHidden, scopeOf } from "./post-rules";
import { Reactions } from "./reactions";
import { useThreadContext } from "./thread-context";

interface PostRowProps {
  post: Post;
  blocks: Block[] | undefined;
  ends: boolean;
  startsNew: boolean;
}

/** Parsed only now that it is about to be seen. */
function firstBlocks(post: Post): Block[] {
  return isLong(post) ? leadOf(openDocument(post.body).blocks) : parseMarkdown(post.body);
}

export function PostRow({ post, blocks = firstBlocks(post), ends, startsNew }: PostRowProps) {
  const { opened, open, marks, linkedKey } = useThreadContext();
  const terms = marks.termsIn(postKey(post));
  const hiddenReason = isComment(post) && isHidden(post, opened, terms) ? post.hiddenReason : null;
  return (
    <View style={styles.row}>
      {linkedKey === postKey(post) && <LinkMark />}
      {startsNew ? <UnreadDivider /> : <View style={styles.rule} />}
      <View id={postKey(post)} testID={isComment(post) ? "comment" : "issue-body"}>
        <Byline post={post} />
        {hiddenReason !== null ? (
          <View style={styles.end}>
            <Notice
              tone="soft"
              glyph={EyeOff}
              message={`Hidden as ${humanize(hiddenReason)}`}
              action={{ label: "Show", onPress: () => open(postKey(post)) }}
            />
          </View>
        ) : (
          <>
            <Blocks post={post} blocks={blocks} />
            {ends && blocks.length === 0 && (
              <Text tone="secondary" style={styles.empty}>
                {isComment(post) ? "No text" : "No description"}
              </Text>
            )}
            {ends && <PostEnd post={post} />}
          </>
        )}
      </View>
    </View>
  );
}

/** A further piece of a long post. */
export function BlockRow({ post, block, ends }: { post: Post; block: Block; ends: boolean }) {
  return (
    <View style={styles.row}>
      <Blocks post={post} blocks={[block]} />
      {ends && <PostEnd post={post} />}
    </View>
  );
}

function Blocks({ post, blocks }: { post: Post; blocks: Block[] }) {
  const { issue, marks, destination, setMarker, showAnchor } = useThreadContext();
  const { spot, unmarked } = marks;
  const terms = marks.termsIn(postKey(post));
  const { repoId, number } = issue;
  const scope = {
    ...scopeOf({ repoId, number }, post, terms),
    onAnchor: (anchor: string) => showAnchor(post, anchor),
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
  rule: { height: 1, marginTop: theme.space.xs, backgroundColor: theme.colors.hairline },
  unread: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    paddingTop: theme.space.xs,
  },
  unreadRule: { flex: 1, height: 1, backgroundColor: theme.colors.blue },
  empty: { fontStyle: "italic" },
  end: { paddingBottom: 12 },
  outline: { position: "absolute", top: 0, bottom: 0, width: 0 },
}));
