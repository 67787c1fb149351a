export const MAX_TEXT_LENGTH = 200;
export const MAX_QUERY_LENGTH = 200;
export const MAX_LINE_COUNT = 1000;
export const MAX_PHOTO_COUNT = 100;
