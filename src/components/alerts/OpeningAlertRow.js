export default function OpeningAlertRow() {
  return null;
}
