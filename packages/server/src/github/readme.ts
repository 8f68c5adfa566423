import { ApiError } from "@issue-client/core/api/error";
import type { Readme } from "@issue-client/core/contract/repository";
import { decodeBase64 } from "hono/utils/encode";

import type { Rest, Schema } from "./rest";

const README_BYTE_LIMIT = 5_000_000;

/** Windows tools still write UTF-16, always with a byte order mark. */
function decode(bytes: Uint8Array): string {
  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  return new TextDecoder(isUtf16 ? "utf-16le" : "utf-8").decode(bytes);
}

export async function fetchReadme(rest: Rest, repoId: number): Promise<Readme> {
  const path = `/repositories/${repoId}/readme`;
  const file = await rest.json<Schema<"content-file">>(path);
  if (file.size > README_BYTE_LIMIT) {
    throw new ApiError({
      code: "too_large",
      message: "This README is larger than 5 MB. Open it on GitHub.",
    });
  }
  // Past 1 MB, GitHub leaves the content out of the JSON form.
  const text =
    file.content === "" && file.size > 0
      ? (await rest.send(path, { headers: { accept: "application/vnd.github.raw+json" } })).text
      : decode(decodeBase64(file.content));
  return {
    path: file.path,
    text,
    htmlUrl: file.html_url ?? "",
    // A private file's address carries a short-lived token, which must not be stored.
    rawUrl: file.download_url?.replace(/\?.*/, "") ?? "",
  };
}
