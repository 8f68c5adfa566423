import { isoTime, MINUTE } from "./time";

const LEVELS = {
  none: ["All Systems Operational", "operational"],
  minor: ["Minor Service Outage", "degraded_performance"],
  major: ["Partial System Outage", "major_outage"],
  critical: ["Major Service Outage", "major_outage"],
  maintenance: ["Service Under Maintenance", "under_maintenance"],
} as const;

export interface ServiceStatus {
  indicator: keyof typeof LEVELS | "unreachable";
}

const COMPONENTS = [
  "Git Operations",
  "Webhooks",
  "API Requests",
  "Issues",
  "Pull Requests",
  "Actions",
  "Packages",
  "Pages",
];
const AFFECTED = ["API Requests", "Issues"];

const PLACEHOLDER = {
  id: "0l2p9nhqnxpd",
  name: "Visit www.githubstatus.com for more information",
  status: "operational",
};

export function statusSummary(indicator: keyof typeof LEVELS, now: number) {
  const [description, affectedStatus] = LEVELS[indicator];
  const ago = (minutes: number) => isoTime(now - minutes * MINUTE);
  const incident = {
    id: "demo-incident",
    name: "Disruption with Issues and API Requests",
    status: "identified",
    impact: indicator,
    shortlink: "https://www.githubstatus.com",
    created_at: ago(41),
    updated_at: ago(6),
    incident_updates: [
      {
        status: "identified",
        body: "We traced the errors to one database cluster and are moving traffic away from it.",
        created_at: ago(6),
      },
      {
        status: "investigating",
        body: "We are investigating reports of errors when loading issues.",
        created_at: ago(41),
      },
    ],
  };
  const components = COMPONENTS.map((name, index) => ({
    id: `component-${index}`,
    name,
    status: AFFECTED.includes(name) ? affectedStatus : "operational",
  }));
  return {
    page: { id: "demo", name: "GitHub", url: "https://www.githubstatus.com", updated_at: ago(6) },
    status: { indicator, description },
    components: [...components.slice(0, 2), PLACEHOLDER, ...components.slice(2)],
    incidents: indicator === "none" || indicator === "maintenance" ? [] : [incident],
    scheduled_maintenances: [],
  };
}
