export const PAGE_ROWS = 1000;

// Each is over ten times what the largest feed needs today.
export const MAX_REPLY_BYTES = 4 * 1024 * 1024;
export const MAX_PAGES = 50;
export const MAX_ROWS = MAX_PAGES * PAGE_ROWS;
export const MAX_CONFIG_BYTES = 256 * 1024;

// Room for a bike and a scooter region in every municipality.
export const MAX_CONFIG_REGIONS = 500;
export const MAX_CONFIG_PROVIDERS = 200;
export const MAX_LISTED_REGIONS = 5000;

// In Latin letters. A region's or an operator's name must fit on a button.
export const MAX_NAME_WIDTH = 40;

// Each feed costs at least one call from a quota that all installs share. Sejong's searches plan 6.
export const MAX_FEEDS_PER_SEARCH = 30;

// On a weak signal a feed takes half a minute or more, so a slow reply is not a failed one.
export const MAX_SILENCE_MS = 15000;
export const MAX_WAIT_MS = 90000;

// The gateway allows 30 calls a second, and a search can read three of its feeds at once.
export const PARALLEL_PAGES = 8;
