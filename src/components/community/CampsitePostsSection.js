export default function CampsitePostsSection() {
  return null;
}
