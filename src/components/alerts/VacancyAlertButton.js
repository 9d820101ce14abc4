export default function VacancyAlertButton() {
  return null;
}
