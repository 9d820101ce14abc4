export const fakeMap = {};
