export default function ChatPreview() {
  return null;
}
