import moment from "moment";

// The system's pickers take a date. In UTC, every time of day exists on it.
export default function pickerTime(value, onChange) {
  return {
    mode: "time",
    timeZoneName: "UTC",
    value: moment.utc(value, "HH:mm").toDate(),
    onValueChange: (event, date) => onChange(moment.utc(date).format("HH:mm")),
  };
}
