import type { DetailsPage, ItemDetails } from "../contract/details";
import type { FactsRequest } from "../contract/facts";
import type { Api } from "./api";

/**
 * The items' details with their whole timelines, for a batch or for one opened thread. It takes one
 * request, and one more for each further page of a long timeline. Items that are gone are left out.
 */
export async function readDetails(api: Api, request: FactsRequest): Promise<ItemDetails[]> {
  const items: ItemDetails[] = [];
  for (const latest of await api.details(request)) {
    const item = await completeDetails(api, latest);
    if (item) items.push(item);
  }
  return items;
}

/** Adds the earlier pages of one item's timeline. Null when the item went meanwhile. */
async function completeDetails(api: Api, latest: DetailsPage): Promise<ItemDetails | null> {
  let { earlier, ...item } = latest;
  while (earlier !== null) {
    const page = await api.timeline({ nodeId: item.facts.nodeId, page: earlier });
    if (page === null) return null;
    item = {
      ...item,
      events: [...page.events, ...item.events],
      reviews: [...page.reviews, ...item.reviews],
      conversations: [...page.conversations, ...item.conversations],
    };
    earlier = page.earlier;
  }
  return item;
}
