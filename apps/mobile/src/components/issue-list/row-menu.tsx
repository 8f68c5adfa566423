import type { IssueRow } from "@issue-client/core/cache/cache";
import type { Facet } from "@issue-client/core/list-criteria/facets";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import { plainTitle } from "@issue-client/core/markdown/title";
import BookMarked from "lucide-react-native/icons/book-marked";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";
import Tag from "lucide-react-native/icons/tag";
import User from "lucide-react-native/icons/user";

import { Divider } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";

import { toggleReadLabel, useRowActions } from "./use-row-actions";

interface RowMenuProps {
  row: IssueRow;
  visible: boolean;
  onClose: () => void;
}

/** What a long press on a row offers. */
export function RowMenu({ row, visible, onClose }: RowMenuProps) {
  const views = useViews();
  const { toggleRead } = useRowActions();
  const hasManyRepositories = usePage((page) => page.repoId === null);
  const narrow = (facet: Facet, value: string) => () => {
    onClose();
    views.choose({ facet, value });
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={plainTitle(row.title)}
      subtitle={`${row.repoName}#${row.number}`}
    >
      <Row
        glyph={row.unread ? MailOpen : Mail}
        title={toggleReadLabel(row.unread)}
        onPress={() => {
          onClose();
          toggleRead(row);
        }}
      />
      <Divider />
      <Row
        glyph={User}
        title={`Only by ${row.authorLogin}`}
        onPress={narrow("author", row.authorLogin)}
      />
      {hasManyRepositories && (
        <Row
          glyph={BookMarked}
          title={`Only in ${row.repoName}`}
          onPress={narrow("repo", row.repoName)}
        />
      )}
      {row.labels.map(({ name }) => (
        <Row
          key={name}
          glyph={Tag}
          title={`Only with ${withEmoji(name)}`}
          onPress={narrow("label", name)}
        />
      ))}
    </Sheet>
  );
}
