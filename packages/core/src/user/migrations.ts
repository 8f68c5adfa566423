import type { SmallStore } from "../storage/storage";
import { parseStored } from "../storage/stored-json";

const FORMAT_KEY = "format";

export interface Migration {
  /** The format that it leaves the store in. */
  format: number;
  name: string;
  /** Runs again if the app is killed meanwhile, so it must be safe to repeat. */
  run(store: SmallStore): void;
}

/** In order. To change the shape of anything that the user made, add an entry here. */
const MIGRATIONS: Migration[] = [
  { format: 1, name: "start with an empty store", run() {} },
  { format: 2, name: "tell a chosen sort from none", run: forgetDefaultSort },
];

/** The list's view held "recently updated" until another sort was chosen. A saved filter's stands. */
function forgetDefaultSort(store: SmallStore): void {
  type View = { savedId: string | null; sort?: { field: string; dir: string } | null };
  const view = parseStored<View>(store.get("list-view"));
  if (view?.savedId !== null || view.sort?.field !== "updated" || view.sort.dir !== "desc") return;
  store.set("list-view", JSON.stringify({ ...view, sort: null }));
}

/** Brings what the user made up to the current format. A newer format is left as it is. */
export function migrateUserStore(store: SmallStore, migrations = MIGRATIONS): void {
  const stored = Number(store.get(FORMAT_KEY)) || 0;
  for (const migration of migrations) {
    if (migration.format <= stored) continue;
    migration.run(store);
    store.set(FORMAT_KEY, String(migration.format));
  }
}
