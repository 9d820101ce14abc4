export default function ModerationMenu() {
  return null;
}
