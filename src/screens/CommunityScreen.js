export default function CommunityScreen() {
  return null;
}
