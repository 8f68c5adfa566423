import { messageOf } from "@issue-client/core/api/error";
import type { NameFacet } from "@issue-client/core/list-criteria/facets";
import { facetOptions, type FacetOptions } from "@issue-client/core/list-results/facet-options";
import { bestMatches } from "@issue-client/core/query-syntax/suggest";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useEffect, useState } from "react";

import { EmptyState, Loading } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { SheetScroll } from "@/components/ui/sheet";
import { SheetForm } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { useGradually } from "@/hooks/use-gradually";
import { useViews } from "@/hooks/use-views";
import { plural } from "@/lib/format";
import { tick } from "@/lib/haptics";
import { useSession } from "@/state/session";

import { facetName } from "./facet-names";
import { FacetRow } from "./facet-row";
import { ListSheet } from "./list-sheet";
import { PartialCounts } from "./partial-counts";

interface FacetSheetProps {
  facet: NameFacet;
  visible: boolean;
  onClose: () => void;
}

/** More than anyone scrolls through; typing finds the others. */
const MAX_OPTIONS = 40;

/** The values of one field among the list's results. A tap narrows the list, or takes that back. */
export function FacetSheet({ facet, visible, onClose }: FacetSheetProps) {
  return (
    <ListSheet visible={visible} onClose={onClose} title={facetName(facet)} size="tall">
      <FacetPicker key={facet} facet={facet} onClose={onClose} />
    </ListSheet>
  );
}

type PickerProps = Omit<FacetSheetProps, "visible">;

function FacetPicker({ facet, onClose }: PickerProps) {
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed.trim().replace(/^@/, ""));
  const counted = useFacetOptions(facet);
  return (
    <>
      <SheetForm fixed>
        <SearchField label="Find by name" value={typed} onChangeText={setTyped} />
        <PartialCounts />
      </SheetForm>
      <SheetScroll>
        {counted === null ? (
          <Loading label="Counting" />
        ) : typeof counted === "string" ? (
          <EmptyState glyph={CircleAlert} title="Counting failed" message={counted} />
        ) : (
          <Options {...counted} facet={facet} search={search} onClose={onClose} />
        )}
      </SheetScroll>
    </>
  );
}

function Options({
  facet,
  options,
  repoIds,
  search,
  onClose,
}: PickerProps & FacetOptions & { search: string }) {
  const views = useViews();
  const found = bestMatches(options, search, MAX_OPTIONS + 1);
  const shown = useGradually(found.slice(0, MAX_OPTIONS), 8);
  if (found.length === 0) {
    const name = facetName(facet).toLowerCase();
    return <EmptyState glyph={SearchX} title={`No such ${name} in these results`} />;
  }
  return (
    <>
      {shown.map((option) => (
        <FacetRow
          key={option.value}
          facet={facet}
          option={option}
          repoIds={repoIds}
          onPress={() => {
            tick();
            onClose();
            if (option.chosen) views.unchoose(facet, option.value);
            else views.choose({ facet, value: option.value });
          }}
        />
      ))}
      {found.length > MAX_OPTIONS && (
        <SheetForm>
          <Text variant="small" tone="secondary">
            {search === ""
              ? `Type to find ${plural(options.length - MAX_OPTIONS, "other")}.`
              : "Type more to find the others."}
          </Text>
        </SheetForm>
      )}
    </>
  );
}

/** Counted once, so that a sync never moves a row under the thumb. A string says why it failed. */
function useFacetOptions(facet: NameFacet): FacetOptions | string | null {
  const session = useSession();
  const views = useViews();
  const [counted, setCounted] = useState<FacetOptions | string | null>(null);
  useEffect(() => {
    const stop = new AbortController();
    facetOptions(session, views.current(), facet, stop.signal).then(setCounted, (error) => {
      if (!stop.signal.aborted) setCounted(messageOf(error));
    });
    return () => stop.abort();
  }, [session, views, facet]);
  return counted;
}
