export const pushNotifications = {};
