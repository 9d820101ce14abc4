export default function CorrectionPanel() {
  return null;
}
