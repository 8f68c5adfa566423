import { GHOST_LOGIN } from "@issue-client/core/contract/issue";
import { qualifierText } from "@issue-client/core/query-syntax/edit";
import { isReply, isReview, postKey, wasEdited, type Post } from "@issue-client/core/thread/posts";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { markedText } from "@/components/ui/marked-text";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { searchFor } from "@/lib/navigation";

import { postDate } from "./dates";
import { useThreadContext } from "./thread-context";
import { useHeadingMatches } from "./use-heading-matches";

const ROLES = new Map([
  ["OWNER", "Owner"],
  ["MEMBER", "Member"],
  ["COLLABORATOR", "Collaborator"],
]);

export function Byline({ post, isNew }: { post: Post; isNew: boolean }) {
  const { issue, openMenu } = useThreadContext();
  const now = useNow();
  const { authorLogin } = post;
  const matches = useHeadingMatches(postKey(post), authorLogin);
  const isAuthor =
    isReply(post) && authorLogin === issue.authorLogin && authorLogin !== GHOST_LOGIN;
  const role = ROLES.get(post.authorAssociation);
  const when =
    (isReview(post) ? "reviewed " : "") +
    postDate(Date.parse(post.createdAt), now) +
    (wasEdited(post) ? " · edited" : "");
  return (
    <View style={styles.line}>
      <View style={styles.person}>
        <Avatar login={authorLogin} url={post.authorAvatarUrl} size={30} />
        <View style={styles.texts}>
          <View style={styles.names}>
            <Text
              role="heading"
              aria-level={2}
              variant="monoStrong"
              numberOfLines={1}
              style={styles.login}
            >
              {markedText(authorLogin, 0, matches)}
            </Text>
            {isAuthor && <Pill text="Author" tone="blue" />}
            {role && <Pill text={role} />}
          </View>
          <Text variant="mono" tone="secondary">
            {when}
            {isNew && (
              <Text variant="mono" tone="blue">
                {" · new"}
              </Text>
            )}
          </Text>
        </View>
        {/* It lies over the heading: a phone's screen reader finds no heading inside a link. */}
        <Touchable
          role="link"
          aria-label={`Issues by ${authorLogin}`}
          feedback="highlight"
          style={styles.link}
          onPress={() => searchFor(qualifierText("author", authorLogin))}
        />
      </View>
      {isReply(post) && (
        <IconButton
          kind="bare"
          tone="secondary"
          label={`Actions for the ${isReview(post) ? "review" : "comment"} by ${authorLogin}`}
          glyph={Ellipsis}
          style={styles.more}
          onPress={() => openMenu(post)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: theme.space.sm,
    paddingBottom: 6,
  },
  person: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: theme.size.target,
  },
  link: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -6,
    right: -6,
    borderRadius: theme.radius.card,
  },
  texts: { flexShrink: 1 },
  names: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  login: { flexShrink: 1 },
  more: { marginRight: -3 },
}));
