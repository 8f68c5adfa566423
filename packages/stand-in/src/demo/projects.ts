import { area, phrases, type Project } from "./project";

const fileOf = (part: string, joint: string) => part.toLowerCase().replaceAll(" ", joint);

export const NOTEBOOK: Project = {
  settings: phrases(
    "on Windows | on macOS | on Linux | on Android | on iPad | in the web app | in a shared notebook | in split view",
  ),
  dependencies: phrases("electron | vite | typescript | prosemirror-view | react | katex | vitest"),
  trace: (part, line) => `TypeError: Cannot read properties of undefined (reading 'id')
    at update (src/${fileOf(part, "-")}.ts:${line}:17)
    at Workspace.dispatch (src/workspace.ts:212:9)`,
  areas: [
    area("editor", {
      symptoms: `Cursor jumps to the top | Undo skips a step | Formatting is lost | Last character is duplicated
        | Editor freezes | Selection disappears | List numbering restarts | App crashes`,
      actions: `pasting a table | indenting a checklist | typing with an IME | dragging a block | splitting a code block
        | editing a footnote | replacing all matches | inserting an emoji`,
      wishes: `fold sections by heading | show a word count | use Vim key bindings | sort checklist items
        | paste as plain text | highlight the current line | resize table columns | check spelling in two languages`,
      parts:
        "undo stack | paste handler | table plugin | selection model | Markdown serializer | slash menu",
    }),
    area("search", {
      symptoms: `Results are empty | Deleted notes show up | Highlights are off by one | Ranking looks random
        | Index is rebuilt from scratch | CPU stays at 100%`,
      actions: `searching for accented words | filtering by tag | searching in Japanese | using a quoted phrase
        | renaming a notebook | searching inside PDFs`,
      wishes:
        "search with regular expressions | pin a search to the sidebar | exclude archived notes from search | search text in images | sort results by date",
      parts: "tokenizer | search index | query parser | ranking function | results pane",
    }),
    area("sync", {
      symptoms: `Conflict copies appear | Spinner never stops | Edits are overwritten | Attachments go missing
        | Notes are uploaded twice | Sign-in is forgotten`,
      actions: `waking from sleep | switching networks | editing on two devices | restoring from the trash
        | moving a large folder | changing the password | working offline for a day`,
      wishes:
        "sync only on Wi-Fi | choose which notebooks to sync | see who changed a note | pause sync for an hour | compare conflicting versions",
      parts: "merge logic | upload queue | retry policy | change journal | connection monitor",
    }),
    area("export", {
      symptoms: `Images are dropped | Links point to the wrong note | Dates shift by a day | File names are garbled
        | Tables are cut off | Memory use doubles`,
      actions:
        "exporting to PDF | importing a Markdown folder | printing a long note | exporting to HTML | restoring a backup | importing a ZIP archive",
      wishes:
        "export to EPUB | schedule nightly backups | keep front matter on export | choose the PDF page size | export a single tag",
      parts: "PDF renderer | Markdown importer | backup writer | link resolver",
    }),
    area("interface", {
      symptoms: `Sidebar flickers | Focus is lost | Text is unreadable | Scroll position resets | Toolbar overlaps the title
        | Screen reader goes silent`,
      actions: `switching to dark mode | zooming to 200% | closing a tab | opening the command palette
        | using a right-to-left language | collapsing a folder | resizing the window`,
      wishes:
        "follow the system accent colour | open notes in tabs | give folders an icon | use a compact note list | remap keyboard shortcuts | hide the toolbar",
      parts: "sidebar tree | theme loader | tab strip | command palette | settings dialog",
    }),
  ],
};

export const SYNC_SERVER: Project = {
  settings: phrases(
    "behind nginx | on arm64 | with Postgres 17 | in Docker | on Kubernetes | for large teams",
  ),
  dependencies: phrases("pgx | golang.org/x/crypto | grpc-go | opentelemetry-go | minio-go"),
  trace: (part, line) => `level=error msg="request failed" err="context deadline exceeded"
goroutine 418 [running]:
	internal/${fileOf(part, "")}/handler.go:${line} +0x1a4`,
  areas: [
    area("api", {
      symptoms:
        "Requests time out | Server answers 500 | WebSocket closes | Goroutines leak | Clients get stale revisions",
      actions:
        "uploading a 2 GB file | reconnecting many clients | paging through changes | deleting a notebook | reloading the config",
      wishes:
        "rate-limit by account | resume interrupted uploads | send webhooks for changes | expose Prometheus metrics | compress change feeds",
      parts: "change feed | upload handler | rate limiter | health check | request logger",
    }),
    area("auth", {
      symptoms:
        "Valid tokens are rejected | Login loops forever | Sessions never expire | Audit log has gaps",
      actions:
        "rotating signing keys | signing in with OIDC | changing an email address | revoking a device | enabling two-factor login",
      wishes:
        "sign in with passkeys | map LDAP groups to teams | create read-only tokens | list active devices",
      parts: "session store | OIDC callback | token verifier | invite flow",
    }),
    area("storage", {
      symptoms:
        "Database deadlocks | Disk usage keeps growing | Blobs are orphaned | Connection pool is exhausted | Quota is miscounted",
      actions:
        "running migrations | pruning old revisions | restoring a snapshot | moving blobs to S3 | emptying the trash",
      wishes:
        "encrypt blobs at rest | set a retention period | use a read replica | deduplicate attachments",
      parts: "blob store | migration runner | garbage collector | quota tracker",
    }),
  ],
};

export const TIDEPOOL: Project = {
  settings: phrases(
    "on ext4 | on Windows | with mmap enabled | in WebAssembly | on 32-bit targets | in read-only mode",
  ),
  dependencies: phrases("serde | tokio | zstd | criterion | parking_lot"),
  trace: (part, line) => `thread 'main' panicked at src/${fileOf(part, "_")}.rs:${line}:9:
assertion failed: offset <= self.len()
note: run with RUST_BACKTRACE=1 to display a backtrace`,
  areas: [
    area("engine", {
      symptoms:
        "Checksum mismatch | Writer stalls | File never shrinks | Panic | Reads slow down tenfold | Lock file is left behind",
      actions:
        "compacting under load | recovering from a power cut | writing empty keys | opening two handles | filling the disk | replaying the log",
      wishes:
        "expire keys after a time | take incremental snapshots | compress pages with zstd | cap the cache size | verify a file offline",
      parts: "page cache | write ahead log | compactor | free list | bloom filter",
    }),
    area("query", {
      symptoms:
        "Iterator skips a key | Count is wrong | Stack overflows | Uncommitted rows are visible | Order is reversed",
      actions:
        "scanning a prefix | deleting during iteration | nesting transactions | seeking past the end | using a secondary index",
      wishes:
        "iterate asynchronously | watch a key range | delete a range in one call | use a custom comparator | roll back to a savepoint",
      parts: "range iterator | transaction manager | index builder | key encoder",
    }),
  ],
};

export const HANDBOOK: Project = {
  settings: phrases("in Safari | on phones | in the German translation | in the offline copy"),
  dependencies: phrases("astro | pagefind | sharp | shiki"),
  trace: (part, line) => `[build] Could not render src/${fileOf(part, "-")}.astro:${line}`,
  areas: [
    area("site", {
      symptoms:
        "Page is a 404 | Anchors land in the wrong place | Screenshots are blurry | Code samples overflow | Sidebar is empty",
      actions:
        "switching versions | following a search result | printing a guide | changing the language | opening the API reference",
      wishes:
        "copy code samples with one click | link to a single step | read the guides offline | see when a page last changed | filter the changelog",
      parts:
        "version picker | link checker | quick start | self-hosting guide | shortcut reference",
    }),
  ],
};

export const OPERATIONS: Project = {
  settings: phrases("in staging | in production | in the EU region | in preview environments"),
  dependencies: phrases("terraform | cert-manager | grafana | postgres"),
  trace: (part, line) => `Error: timed out waiting for the condition
  on modules/${fileOf(part, "_")}/main.tf line ${line}`,
  areas: [
    area("deploy", {
      symptoms:
        "Pods restart | Alerts fire twice | Latency spikes | Nightly backup is skipped | Dashboards go blank",
      actions:
        "renewing certificates | draining a node | rolling back a release | failing over the database | rotating secrets",
      wishes:
        "roll back on error rate | test restores every week | tag costs by team | scale workers on queue depth",
      parts: "release pipeline | alert rules | backup job | load balancer | on-call runbook",
    }),
  ],
};

export const CLIPPER: Project = {
  settings: phrases("in Firefox | in Chrome | in Safari | in private windows"),
  dependencies: phrases("webpack | turndown | web-ext"),
  trace: (part, line) => `Uncaught (in promise) Error: Receiving end does not exist.
    at src/${fileOf(part, "-")}.js:${line}`,
  areas: [
    area("capture", {
      symptoms: "Clip is blank | Popup closes | Images are missing | Title is wrong | Tab hangs",
      actions:
        "clipping a selection | saving a long article | clipping a PDF | choosing a notebook | capturing a full page",
      wishes:
        "add tags while clipping | clip all open tabs | keep highlights | clip with a shortcut",
      parts: "content script | article extractor | popup | options page",
    }),
  ],
};
