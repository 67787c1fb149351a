export const storeroom = {};
