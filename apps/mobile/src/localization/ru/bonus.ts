export const bonus = {};
