import { ComposeButton } from "./compose-button";
import { IssueRows } from "./issue-rows";
import { ListNotices } from "./list-notices";
import { ListSummary } from "./list-summary";
import { SearchBar } from "./search-bar";

export function ListBody() {
  return (
    <>
      <SearchBar />
      <ListNotices />
      <ListSummary />
      <IssueRows />
      <ComposeButton />
    </>
  );
}
