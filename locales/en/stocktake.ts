export const stocktake = {};
