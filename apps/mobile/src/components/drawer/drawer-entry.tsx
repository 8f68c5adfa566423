import type { Repository } from "@issue-client/core/contract/repository";
import {
  viewOfScope,
  type BuiltInId,
  type Criteria,
} from "@issue-client/core/list-criteria/list-view";
import { originOf } from "@issue-client/core/list-criteria/views";
import { router } from "expo-router";
import AtSign from "lucide-react-native/icons/at-sign";
import BookMarked from "lucide-react-native/icons/book-marked";
import Bookmark from "lucide-react-native/icons/bookmark";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import FilePen from "lucide-react-native/icons/file-pen";
import GitPullRequestArrow from "lucide-react-native/icons/git-pull-request-arrow";
import Inbox from "lucide-react-native/icons/inbox";
import Library from "lucide-react-native/icons/library";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import MessageCircleDashed from "lucide-react-native/icons/message-circle-dashed";
import Reply from "lucide-react-native/icons/reply";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import SquarePen from "lucide-react-native/icons/square-pen";
import UserCheck from "lucide-react-native/icons/user-check";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useDraftCount } from "@/components/drafts/use-drafts";
import { Icon, type Glyph } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMatchCount, useUnreadCount } from "@/hooks/use-match-count";
import { useListView, useSavedFilters, useViews } from "@/hooks/use-views";
import { formatCount, plural } from "@/lib/format";

import type { Entry } from "./entries";

const VIEW_GLYPHS: Record<BuiltInId, Glyph> = {
  all: Inbox,
  review: GitPullRequestArrow,
  reply: Reply,
  unanswered: MessageCircleDashed,
  assigned: UserCheck,
  mentioned: AtSign,
  created: SquarePen,
  unread: Mail,
};
const PAGE_GLYPHS = {
  "/drafts": FilePen,
  "/saved-filters": SlidersHorizontal,
  "/repositories": Library,
};
const repositoryGlyph = (repository: Repository) => (repository.private ? Lock : BookMarked);

interface DrawerEntryProps {
  entry: Entry;
  onFold: (open: boolean) => void;
  onClose: () => void;
}

export function DrawerEntry({ entry, onFold, onClose }: DrawerEntryProps) {
  const views = useViews();
  const view = useListView();
  const origin = originOf(view, useSavedFilters());
  const choose = (show: () => void) => () => {
    onClose();
    show();
  };

  switch (entry.kind) {
    case "heading":
      return (
        <Text role="heading" aria-level={2} variant="small" tone="secondary" style={styles.heading}>
          {entry.name}
        </Text>
      );
    case "page":
      return (
        <Row
          glyph={PAGE_GLYPHS[entry.href]}
          title={entry.name}
          trailing={
            <>
              {entry.href === "/drafts" && <DraftCount />}
              <Icon glyph={ChevronRight} size={16} tone="secondary" />
            </>
          }
          onPress={choose(() => router.push(entry.href))}
          style={styles.row}
        />
      );
    case "fold":
      return (
        <Row
          aria-expanded={entry.open}
          glyph={entry.open ? ChevronUp : ChevronDown}
          tone="soft"
          title={entry.name}
          onPress={() => onFold(!entry.open)}
          style={styles.row}
        />
      );
    case "saved":
      return (
        <ViewRow
          entry={entry}
          glyph={Bookmark}
          criteria={entry.filter}
          selected={origin?.filter.id === entry.filter.id && !origin.edited}
          onPress={choose(() => views.showSaved(entry.filter))}
        />
      );
    default: {
      const scope = entry.kind === "view" ? entry.id : entry.repository.id;
      return (
        <ViewRow
          entry={entry}
          glyph={entry.kind === "view" ? VIEW_GLYPHS[entry.id] : repositoryGlyph(entry.repository)}
          criteria={viewOfScope(scope)}
          selected={origin === undefined && view.scope === scope}
          onPress={choose(() => views.showScope(scope))}
        />
      );
    }
  }
}

function DraftCount() {
  const count = useDraftCount();
  return count > 0 && <Pill tone="amber" text={formatCount(count)} />;
}

/** A browser's buttons cannot be selected, and a phone knows no `aria-current`. */
const CURRENT = Platform.OS === "web" ? "aria-current" : "aria-selected";

interface ViewRowProps {
  entry: Entry;
  glyph: Glyph;
  criteria: Criteria;
  selected: boolean;
  onPress: () => void;
}

function ViewRow({ entry, criteria, ...row }: ViewRowProps) {
  return (
    <Row
      {...row}
      {...{ [CURRENT]: row.selected }}
      title={entry.name}
      style={styles.row}
      // Rows are recycled, and must not show the counts of their last entry.
      trailing={<Counts key={entry.key} criteria={criteria} selected={row.selected} />}
    />
  );
}

function Counts({ criteria, selected }: Pick<ViewRowProps, "criteria" | "selected">) {
  const all = useMatchCount(criteria);
  const unread = useUnreadCount(criteria) ?? 0;
  // In the Unread view the two numbers are one.
  const showsTotal = all?.error === null && (criteria.scope !== "unread" || unread === 0);
  return (
    <>
      {unread > 0 && (
        <View aria-label={`${formatCount(unread)} unread`}>
          <Pill dot tone="blue" text={formatCount(unread)} />
        </View>
      )}
      {showsTotal && (
        <Text
          aria-label={plural(all.count, "item")}
          variant="mono"
          tone={selected ? "soft" : "secondary"}
        >
          {formatCount(all.count)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    paddingHorizontal: theme.space.gutter + theme.space.xs,
    paddingTop: theme.space.md,
    paddingBottom: theme.space.xs,
  },
  row: { minHeight: theme.size.target, marginHorizontal: theme.space.sm, paddingVertical: 4 },
}));
