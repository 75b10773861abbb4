/** Lengths count code points. */
export const MAX_NAME_LENGTH = 30;
export const MAX_TAG_LENGTH = 15;
export const MAX_PASTE_LENGTH = 100_000;

export const MAX_MEMBER_COUNT = 1000;
export const MAX_TAG_COUNT = 50;
export const MAX_GROUP_COUNT = 100;

export const MIN_GROUP_SIZE = 2;
export const MAX_GROUP_SIZE = 10;
