export default function AddToChecklistButton() {
  return null;
}
