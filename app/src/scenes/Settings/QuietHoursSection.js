export default function QuietHoursSection() {
  return null;
}
