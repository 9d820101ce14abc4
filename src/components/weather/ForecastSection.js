export default function ForecastSection() {
  return null;
}
