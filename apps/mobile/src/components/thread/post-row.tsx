import type { Block } from "@issue-client/core/markdown/ast";
import { openDocument, parseMarkdown } from "@issue-client/core/markdown/document";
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
import { isHidden, scopeOf } from "./post-rules";
import { Reactions } from "./reactions";
import { useThreadContext } from "./thread-context";

interface PostRowProps {
  post: Post;
  blocks: Block[] | undefined;
  ends: boolean;
  startsUnread: boolean;
}

/** Parsed only now that it is about to be seen. */
function firstBlocks(post: Post): Block[] {
  return isLong(post) ? leadOf(openDocument(post.body).blocks) : parseMarkdown(post.body);
}

export function PostRow({ post, blocks = firstBlocks(post), ends, startsUnread }: PostRowProps) {
  const { opened, open, terms } = useThreadContext();
  const hiddenReason = isComment(post) && isHidden(post, opened, terms) ? post.hiddenReason : null;
  return (
    <View style={styles.row}>
      {startsUnread ? <UnreadDivider /> : <View style={styles.rule} />}
      <View testID={isComment(post) ? "comment" : "issue-body"}>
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
  const { issue, terms, spot, spotView, showAnchor } = useThreadContext();
  const { repoId, number } = issue;
  const scope = {
    ...scopeOf({ repoId, number }, post, terms),
    onAnchor: (anchor: string) => showAnchor(post, anchor),
  };
  const spotKey = spot?.postKey === postKey(post) ? spot.blockKey : undefined;
  return blocks.map((block) => {
    const holdsSpot = block.key === spotKey;
    return (
      <View key={block.key}>
        <MarkdownBlock
          block={block}
          scope={scope}
          currentMatch={holdsSpot ? spot?.match : undefined}
        />
        {holdsSpot && <View ref={spotView} collapsable={false} style={styles.outline} />}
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
