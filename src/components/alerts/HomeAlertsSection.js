export default function HomeAlertsSection() {
  return null;
}
