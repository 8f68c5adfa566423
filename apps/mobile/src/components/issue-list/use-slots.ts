import type { Page } from "@issue-client/core/list-results/page";
import { sameLook, slotsOf, sweep, type PageLook } from "@issue-client/core/list-results/sweep";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { usePage } from "@/state/list-feed";

/** A title of one line over the facts. */
const LOWEST_ROW = 62;

type Source = Pick<Page, "refs" | "edition"> & { look: PageLook };

const slotsFor = ({ refs, look }: Source) => slotsOf(refs ?? [], look);

/** The page's rows as far as they are drawn. No frame draws so many that a key would wait for it. */
export function useSlots(scrolled: boolean) {
  const refs = usePage((page) => page.refs);
  const terms = usePage((page) => page.terms);
  const edition = usePage((page) => page.edition);
  const sortedBy = usePage((page) => page.sort.field);
  const namesRepository = usePage((page) => page.repoId === null);
  const close = usePage((page) => page.close);
  const closeTerms = usePage((page) => page.closeTerms);
  const look = { terms, close, closeTerms, sortedBy, namesRepository };
  const source = { refs, edition, look };
  const inView = Math.ceil(useWindowDimensions().height / LOWEST_ROW);
  const [state, setState] = useState(() => {
    const wanted = slotsFor(source);
    return { ...source, wanted, shown: sweep([], wanted, inView) };
  });

  if (state.refs !== refs || !sameLook(state.look, look) || state.edition !== edition) {
    const wanted = slotsFor(source);
    // The list is going back to its top, whose old rows are not drawn either.
    const from = scrolled && state.edition !== edition ? [] : state.shown;
    setState({ ...source, wanted, shown: sweep(from, wanted, inView) });
  }

  const { shown, wanted } = state;
  useEffect(() => {
    if (shown === wanted) return;
    const frame = requestAnimationFrame(() =>
      setState((last) => ({ ...last, shown: sweep(last.shown, last.wanted, inView) })),
    );
    return () => cancelAnimationFrame(frame);
  }, [shown, wanted, inView]);

  return { slots: shown, edition: state.edition, complete: shown === wanted };
}
