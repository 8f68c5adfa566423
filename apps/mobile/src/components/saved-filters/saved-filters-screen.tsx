import type { SavedFilter } from "@issue-client/core/list-criteria/saved-filters";
import { originOf } from "@issue-client/core/list-criteria/views";
import { router } from "expo-router";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { Fragment, useState } from "react";

import { PartialCounts } from "@/components/issue-list/partial-counts";
import { Card, Divider } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { useListView, useSavedFilters, useViews } from "@/hooks/use-views";
import { plural } from "@/lib/format";
import { tick } from "@/lib/haptics";
import { orToast } from "@/state/toast";

import { SavedFilterMenu } from "./saved-filter-menu";
import { SavedFilterRow } from "./saved-filter-row";

const showList = () => router.dismissTo("/");

export function SavedFiltersScreen() {
  const views = useViews();
  const filters = useSavedFilters();
  const origin = originOf(useListView(), filters);
  const [reordering, setReordering] = useState(false);
  // A new key opens the menu afresh, also for the same filter.
  const [menu, setMenu] = useState<{ filter: SavedFilter; key: number } | null>(null);

  function select(filter: SavedFilter) {
    views.showSaved(filter);
    showList();
  }
  function move({ id, position }: SavedFilter, step: number) {
    tick();
    orToast(() => views.saved.move(id, position + step));
  }

  return (
    <Screen>
      <Header
        title="Saved filters"
        subtitle={plural(filters.length, "filter")}
        right={
          filters.length > 1 && (
            <IconButton
              label={reordering ? "Finish reordering" : "Reorder"}
              kind={reordering ? "primary" : "round"}
              glyph={reordering ? Check : ArrowDownUp}
              onPress={() => setReordering(!reordering)}
            />
          )
        }
      />
      <ScreenBody>
        {filters.length === 0 ? (
          <EmptyState
            glyph={Bookmark}
            title="No saved filters"
            message="Open Filter above the issue list and tap Save. It keeps the conditions, search text and sort."
            action={{ label: "Go to the list", onPress: showList }}
          />
        ) : (
          <Card>
            {filters.map((filter) => (
              <Fragment key={filter.id}>
                {filter.position > 0 && <Divider />}
                <SavedFilterRow
                  filter={filter}
                  active={filter.id === origin?.filter.id && !origin.edited}
                  onSelect={() => select(filter)}
                >
                  {reordering ? (
                    <>
                      <IconButton
                        label={`Move ${filter.name} up`}
                        kind="bare"
                        glyph={ArrowUp}
                        disabled={filter.position === 0}
                        onPress={() => move(filter, -1)}
                      />
                      <IconButton
                        label={`Move ${filter.name} down`}
                        kind="bare"
                        glyph={ArrowDown}
                        disabled={filter.position === filters.length - 1}
                        onPress={() => move(filter, 1)}
                      />
                    </>
                  ) : (
                    <IconButton
                      label={`Options for ${filter.name}`}
                      kind="bare"
                      tone="soft"
                      glyph={Ellipsis}
                      onPress={() => setMenu({ filter, key: (menu?.key ?? 0) + 1 })}
                    />
                  )}
                </SavedFilterRow>
              </Fragment>
            ))}
          </Card>
        )}
        {filters.length > 0 && <PartialCounts />}
      </ScreenBody>
      {menu && <SavedFilterMenu key={menu.key} filter={menu.filter} />}
    </Screen>
  );
}
