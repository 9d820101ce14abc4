export default function FakeWebView() {
  return null;
}
