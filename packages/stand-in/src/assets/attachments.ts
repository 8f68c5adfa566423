import { hash, hexDigest } from "../hash";
import { MINUTE, SECOND } from "../time";

const SIGNATURE_LIFETIME = 5 * MINUTE;

const ATTACHMENT_URL = /https:\/\/github\.com\/user-attachments\/assets\/([\da-f-]{36})/g;

const signature = (id: string, expiry: number) => `${expiry}.${hexDigest(`${id} ${expiry}`, 24)}`;

/** The address that GitHub writes into a body for an uploaded image. */
export function attachmentUrl(name: string): string {
  const id = hexDigest(name, 32).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
  return `https://github.com/user-attachments/assets/${id}`;
}

/** The body's attachments at short-lived addresses, named as GitHub names them. */
export function signedAttachmentUrls(body: string, assets: string, now: number): string[] {
  const expiry = Math.floor((now + SIGNATURE_LIFETIME) / SECOND);
  return Array.from(
    body.matchAll(ATTACHMENT_URL),
    ([, id = ""]) =>
      `${assets}/private-user-images/1/${hash(id)}-${id}.svg?jwt=${signature(id, expiry)}`,
  );
}

export function isSigned(file: string, jwt: string, now: number): boolean {
  const id = file.slice(file.indexOf("-") + 1, file.lastIndexOf("."));
  const expiry = Number.parseInt(jwt, 10);
  return jwt === signature(id, expiry) && expiry * SECOND > now;
}
