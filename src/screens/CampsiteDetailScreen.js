export default function CampsiteDetailScreen() {
  return null;
}
