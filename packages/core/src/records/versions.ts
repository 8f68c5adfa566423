/**
 * A test fails when a stored shape changes and its number here does not. docs/storage.md says what
 * to do besides raising it.
 */

/** How a record is laid out in storage. The first release's records have no number, and count as 1. */
export const RECORD_FORMAT = 2;

/** What the feeds' items hold. Sync reads a feed again when its number rises. */
export const CONTENT_VERSIONS = { issues: 1, comments: 1, lineComments: 1 };

/** What an item's details hold. Those stored under a lower number are due again. */
export const DETAILS_VERSION = 1;
