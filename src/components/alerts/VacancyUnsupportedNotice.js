export default function VacancyUnsupportedNotice() {
  return null;
}
