export const knock = () => {};
