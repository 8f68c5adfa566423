import { sortLabel } from "@issue-client/core/query-syntax/sorts";
import { DEFAULT_SORT } from "@issue-client/core/filter/filter";
import { problemOf } from "@issue-client/core/list-criteria/condition-filter";
import {
  conditionsOf,
  isGroup,
  MAX_CONDITIONS,
  NO_CONDITIONS,
} from "@issue-client/core/list-criteria/conditions";
import { describeCriteria } from "@issue-client/core/list-criteria/describe";
import {
  itemAt,
  newCondition,
  withItem,
  type ItemPath,
} from "@issue-client/core/list-criteria/edit-conditions";
import { isAutomaticSort } from "@issue-client/core/list-criteria/list-view";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { PartialCounts } from "@/components/issue-list/partial-counts";
import { ListSheet } from "@/components/issue-list/list-sheet";
import { SaveFilterSheet } from "@/components/saved-filters/save-filter-sheet";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { SheetScroll } from "@/components/ui/sheet";
import { SheetForm } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { useMatchCount } from "@/hooks/use-match-count";
import { useViews } from "@/hooks/use-views";
import { plural } from "@/lib/format";
import { useSession } from "@/state/session";

import { ConditionSheet } from "./condition-sheet";
import { FieldList } from "./field-list";
import { GroupEditor } from "./group-editor";
import { SortSheet } from "./sort-sheet";
import { useFilterDraft } from "./use-filter-draft";

interface FilterBuilderSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function FilterBuilderSheet({ visible, onClose }: FilterBuilderSheetProps) {
  const { edited, ...editing } = useFilterDraft();
  return (
    <ListSheet
      visible={visible}
      onClose={onClose}
      title="Filter"
      subtitle={edited ? "Not applied yet" : undefined}
      size="tall"
    >
      <FilterBuilder {...editing} onClose={onClose} />
    </ListSheet>
  );
}

type FilterBuilderProps = Omit<ReturnType<typeof useFilterDraft>, "edited"> & {
  onClose: () => void;
};

function FilterBuilder({ draft, setRoot, setSort, onClose }: FilterBuilderProps) {
  const { cache } = useSession();
  const views = useViews();
  const matches = useMatchCount(draft);
  const [above, setAbove] = useState<"condition" | "sort" | "save" | null>(null);
  const [path, setPath] = useState<ItemPath>([0]);
  const closeAbove = () => setAbove(null);
  function edit(at: ItemPath) {
    setPath(at);
    setAbove("condition");
  }

  const { root } = draft;
  const item = itemAt(root, path);
  const used = conditionsOf(root).length;
  const full = used >= MAX_CONDITIONS;
  const problem = problemOf(root);
  const error = problem ?? matches?.error;
  const sort = matches?.sort ?? draft.sort ?? DEFAULT_SORT;
  const besides = describeCriteria({ ...draft, root: NO_CONDITIONS }, cache);

  return (
    <>
      <SheetScroll>
        <SheetForm>
          {besides !== "" && (
            <Text variant="small" tone="secondary" numberOfLines={3}>
              Within: {besides}
            </Text>
          )}
          {used > 0 && (
            <GroupEditor
              group={root}
              path={[]}
              full={full}
              onChange={(at, changed) => setRoot(withItem(root, at, changed))}
              onEdit={edit}
            />
          )}
          {(full || used === 0) && (
            <Text variant="small" tone="secondary">
              {full
                ? `A filter holds up to ${MAX_CONDITIONS} conditions. Remove one to add another.`
                : "Choose the first condition"}
            </Text>
          )}
          {!error && matches?.notice ? (
            <Text variant="small" tone="amber">
              {matches.notice}
            </Text>
          ) : null}
          <PartialCounts />
        </SheetForm>
        {used === 0 && (
          <FieldList
            onChoose={(field) => {
              setRoot(withItem(NO_CONDITIONS, [0], newCondition(field)));
              edit([0]);
            }}
          />
        )}
      </SheetScroll>

      <View style={styles.footer}>
        <View style={styles.line}>
          <Chip
            label={sortLabel(sort)}
            aria-label={`Sort: ${sortLabel(sort)}`}
            glyph={ArrowDownUp}
            style={styles.shrink}
            onPress={() => setAbove("sort")}
          />
          <Text
            testID="filter-count"
            role="status"
            aria-live="polite"
            variant="monoStrong"
            tone={error ? "red" : "soft"}
            style={styles.shrink}
          >
            {error ?? (matches ? plural(matches.count, "match", "matches") : "Counting…")}
          </Text>
        </View>
        <View style={styles.line}>
          <Button label="Clear" disabled={used === 0} onPress={() => setRoot(NO_CONDITIONS)} />
          <Button
            label="Save"
            glyph={Bookmark}
            disabled={!!error}
            onPress={() => setAbove("save")}
          />
          <Button
            kind="primary"
            label="Apply"
            disabled={problem !== null}
            style={styles.grow}
            onPress={() => {
              views.apply(draft);
              onClose();
            }}
          />
        </View>
      </View>

      <ConditionSheet
        visible={above === "condition"}
        condition={item && !isGroup(item) ? item : undefined}
        onChange={(condition) => setRoot(withItem(root, path, condition))}
        onClose={closeAbove}
      />
      <SortSheet
        visible={above === "sort"}
        sort={sort}
        automatic={isAutomaticSort(draft)}
        onChange={setSort}
        onClose={closeAbove}
      />
      <SaveFilterSheet
        visible={above === "save"}
        view={draft}
        onSaved={onClose}
        onClose={closeAbove}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    gap: theme.space.xs,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.xs,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.space.sm,
  },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
}));
