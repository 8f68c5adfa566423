import type { IssueRow } from "@issue-client/core/cache/cache";
import { narrowQuery, qualifierText } from "@issue-client/core/query-syntax/edit";
import BookMarked from "lucide-react-native/icons/book-marked";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";
import Tag from "lucide-react-native/icons/tag";
import User from "lucide-react-native/icons/user";

import { Divider } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useViews } from "@/hooks/use-views";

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
  const narrow = (key: "author" | "repo" | "label", name: string) => () => {
    onClose();
    views.setText(narrowQuery(views.current().text, qualifierText(key, name)));
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={row.title}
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
      <Row
        glyph={BookMarked}
        title={`Only in ${row.repoName}`}
        onPress={narrow("repo", row.repoName)}
      />
      {row.labels.map(({ name }) => (
        <Row key={name} glyph={Tag} title={`Only with ${name}`} onPress={narrow("label", name)} />
      ))}
    </Sheet>
  );
}
