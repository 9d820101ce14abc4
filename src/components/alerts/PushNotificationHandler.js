export default function PushNotificationHandler() {
  return null;
}
