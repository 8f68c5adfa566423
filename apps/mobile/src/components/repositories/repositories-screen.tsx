import type { Repository } from "@issue-client/core/contract/repository";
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
import { useCacheValue } from "@/hooks/use-cache-value";
import { useGradually } from "@/hooks/use-gradually";
import { plural } from "@/lib/format";
import { nameSearch } from "@/lib/name-search";
import { openExternal } from "@/lib/navigation";
import { useSession } from "@/state/session";

import { RepositoryRow } from "./repository-row";

const nameOf = ({ fullName }: Repository) => fullName.toLowerCase();

export function RepositoriesScreen() {
  const { account } = useSession();
  const repositories = useCacheValue((cache) => cache.repositories());
  const [query, setQuery] = useState("");
  const sorted = [...repositories].sort((one, other) => (nameOf(one) < nameOf(other) ? -1 : 1));
  const isFound = nameSearch(query);
  const found = sorted.filter(({ fullName }) => isFound(fullName));
  const shown = useGradually(found, 3);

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
      {shown.length === 0 ? (
        <EmptyState
          glyph={FolderGit}
          title={repositories.length === 0 ? "No repositories" : "No repositories match"}
          message="An organisation may have to grant this app access first."
        />
      ) : (
        <LegendList
          data={shown}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => <RepositoryRow repository={item} />}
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

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme) => ({
  search: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.gutter,
    paddingBottom: theme.space.sm,
  },
  foot: { borderTopWidth: 1, borderColor: theme.colors.hairline },
}));
