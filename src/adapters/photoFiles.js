export const photoFiles = {};
