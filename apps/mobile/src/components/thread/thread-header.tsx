import type { Issue } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import { plainTitle } from "@issue-client/core/markdown/title";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Search from "lucide-react-native/icons/search";

import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";

interface ThreadHeaderProps {
  repository: Repository;
  issue: Issue;
  /** The title has scrolled away, so the header takes it over. */
  withTitle: boolean;
  onFind: () => void;
  onMenu: () => void;
}

export function ThreadHeader({ repository, issue, withTitle, onFind, onMenu }: ThreadHeaderProps) {
  const { title, number, isPullRequest } = issue;
  return (
    <Header
      title={withTitle ? plainTitle(title) : `${isPullRequest ? "PR" : "Issue"} #${number}`}
      subtitle={withTitle ? `${repository.fullName}#${number}` : repository.fullName}
      slots={2}
      right={
        <>
          <IconButton label="Find in thread" glyph={Search} onPress={onFind} />
          <IconButton label="More actions" glyph={Ellipsis} onPress={onMenu} />
        </>
      }
    />
  );
}
