export const setFullBrightness = (_full: boolean) => {};
