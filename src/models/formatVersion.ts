/** The version of both the storage layout and the backup file. See docs/data.md before changing it. */
export const FORMAT_VERSION = 1;
