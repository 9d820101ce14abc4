export default function BookmarkButton() {
  return null;
}
