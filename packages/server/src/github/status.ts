import { statusSnapshotSchema, type StatusSnapshot } from "@issue-client/core/contract/service";
import { z } from "zod";

import { readJson, unexpectedReply, type Upstream } from "./upstream";

/** Not a component: its name only points readers to the status site. */
const PLACEHOLDER_ID = "0l2p9nhqnxpd";

const summarySchema = z.object({
  status: z.object({
    // A word that we don't know still means that something is up.
    indicator: statusSnapshotSchema.shape.indicator.catch("minor"),
    description: z.string(),
  }),
  components: z.array(z.object({ id: z.string(), name: z.string(), status: z.string() })),
  incidents: z.array(
    z.object({
      name: z.string(),
      status: z.string(),
      updated_at: z.string(),
      incident_updates: z.array(z.object({ body: z.string() })).catch([]),
    }),
  ),
});

async function fetchStatus(upstream: Upstream): Promise<StatusSnapshot> {
  const reply = await upstream.send(upstream.settings.statusUrl);
  // The status site's refusals say nothing about the user's sign-in or rights.
  if (reply.status !== 200) throw unexpectedReply();
  const { status, components, incidents } = summarySchema.parse(readJson(reply));
  return {
    ...status,
    components: components
      .filter(({ id }) => id !== PLACEHOLDER_ID)
      .map(({ name, status }) => ({ name, status })),
    incidents: incidents.map((incident) => ({
      name: incident.name,
      status: incident.status,
      updatedAt: incident.updated_at,
      latestUpdate: incident.incident_updates[0]?.body ?? null,
    })),
    fetchedAt: new Date(upstream.settings.clock.now()).toISOString(),
  };
}

/** The feed is public, so this is the one thing that users share. */
export function createStatusFeed(): (upstream: Upstream) => Promise<StatusSnapshot> {
  let latest: StatusSnapshot | undefined;
  return async (upstream) => {
    const { clock, statusCacheMs } = upstream.settings;
    if (latest && Math.abs(clock.now() - Date.parse(latest.fetchedAt)) < statusCacheMs)
      return latest;
    latest = await fetchStatus(upstream);
    return latest;
  };
}
