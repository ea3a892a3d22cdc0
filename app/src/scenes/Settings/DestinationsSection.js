export default function DestinationsSection() {
  return null;
}
