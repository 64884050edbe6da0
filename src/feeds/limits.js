// docs/feeds.md states these numbers. Lengths are in UTF-16 units.

// A feed past one of these is refused.
export const MAX_FEED_BYTES = 10 * 1024 * 1024;
export const MAX_DEPTH = 100;
export const MAX_DOCTYPE_LENGTH = 100_000;
export const MAX_ENTITY_LENGTH = 10_000;
export const MAX_ENTITY_DEPTH = 10;
export const MAX_EXPANDED_LENGTH = 1_000_000;

// Text past one of these is left unread, which bounds the time that one item can take.
export const MAX_FIELDS = 1000;
export const MAX_FIELD_LENGTH = 16_000;
export const MAX_ENTRY_LENGTH = 64_000;

// Text past one of these is shortened with an ellipsis.
export const MAX_TITLE_LENGTH = 500;
export const MAX_SUMMARY_LENGTH = 1000;
