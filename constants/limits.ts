// Lengths are in Unicode code points.
export const MAX_QUOTE_LENGTH = 5_000;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_SOURCE_LENGTH = 300;
export const MAX_SOURCE_LOCATION_LENGTH = 50;
export const MAX_TAG_LENGTH = 40;
export const MAX_REFLECTION_LENGTH = 10_000;

/** Days for which a tombstone keeps its content. */
export const TOMBSTONE_RETENTION_DAYS = 30;

/** Version of the record shapes in storage, in export files and in the cloud. */
export const SCHEMA_VERSION = 1;
