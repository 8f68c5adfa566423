import type { Repository } from "@issue-client/core/contract/repository";
import { groupBy } from "@issue-client/core/group-by";
import { LegendList } from "@legendapp/list/react-native";
import FolderGit from "lucide-react-native/icons/folder-git-2";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SingleSignOnNotice } from "@/components/sign-in/single-sign-on-notice";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { HomeBarGap, Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useGradually } from "@/hooks/use-gradually";
import { formatCount, plural } from "@/lib/format";
import { nameSearch } from "@/lib/name-search";
import { openExternal } from "@/lib/navigation";
import { useSession } from "@/state/session";

import { OwnerRow } from "./owner-row";
import { RepositoryRow } from "./repository-row";
import { useInclusion } from "./use-inclusion";

type Line = Repository | { owner: string; repoIds: number[] };

const idsOf = (repositories: Repository[]) => repositories.map(({ id }) => id);

/** Each owner heads its repositories, unless there is only one owner. */
function byOwner(repositories: Repository[]): Line[] {
  const owners = groupBy(repositories, ({ fullName }) => fullName.slice(0, fullName.indexOf("/")));
  if (owners.size < 2) return repositories;
  return [...owners].flatMap(([owner, owned]) => [{ owner, repoIds: idsOf(owned) }, ...owned]);
}

export function RepositoriesScreen() {
  const { account } = useSession();
  const repositories = useCacheValue((cache) => cache.repositories());
  const [query, setQuery] = useState("");
  const isFound = nameSearch(query);
  const found = repositories.filter(({ fullName }) => isFound(fullName));
  const shown = useGradually(byOwner(found), 3);

  return (
    <Screen>
      <Header
        title="Repositories"
        subtitle={plural(repositories.length, "repository", "repositories")}
      />
      <View style={styles.search}>
        <SingleSignOnNotice />
        <SearchField label="Find a repository" value={query} onChangeText={setQuery} />
      </View>
      {found.length > 1 && <AllOrNone repoIds={idsOf(found)} />}
      {shown.length === 0 ? (
        <EmptyState
          glyph={FolderGit}
          title={repositories.length === 0 ? "No repositories" : "No repositories match"}
          message="An organisation may have to grant this app access first."
        />
      ) : (
        <LegendList
          data={shown}
          keyExtractor={(line) => ("owner" in line ? `${line.owner}/` : String(line.id))}
          getItemType={(line) => ("owner" in line ? "owner" : "repository")}
          renderItem={({ item }) =>
            "owner" in item ? <OwnerRow {...item} /> : <RepositoryRow repository={item} />
          }
          estimatedItemSize={80}
          recycleItems
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={FILL}
        />
      )}
      <View style={styles.foot}>
        <Button
          kind="quiet"
          role="link"
          label="Missing a repository?"
          onPress={() => openExternal(account.accessUrl)}
        />
      </View>
      <HomeBarGap />
    </Screen>
  );
}

/** Acts on the repositories that the search field leaves. */
function AllOrNone({ repoIds }: { repoIds: number[] }) {
  const { includedCount, setIncluded } = useInclusion(repoIds);
  return (
    <View style={styles.all}>
      <Text role="status" variant="mono" tone="secondary" style={styles.count}>
        {`${formatCount(includedCount)} of ${formatCount(repoIds.length)} sync`}
      </Text>
      <Button
        kind="quiet"
        label="Include all"
        disabled={includedCount === repoIds.length}
        onPress={() => setIncluded(true)}
      />
      <Button
        kind="quiet"
        label="Exclude all"
        disabled={includedCount === 0}
        onPress={() => setIncluded(false)}
      />
    </View>
  );
}

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme) => ({
  search: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.gutter,
  },
  all: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: theme.space.gutter,
    paddingRight: theme.space.sm,
  },
  count: { flexGrow: 1 },
  foot: { borderTopWidth: 1, borderColor: theme.colors.hairline },
}));
