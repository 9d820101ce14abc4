export const fakePushNotifications = {};
