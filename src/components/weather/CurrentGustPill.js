export default function CurrentGustPill() {
  return null;
}
