import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

const RELATIVE_DAY_LABELS = ["Today", "Yesterday"];

/** "7:42 PM". */
export const formatTime = (date) => format(date, "h:mm a");

/** "Jan 8, 2027 at 7:42 PM". */
export const formatDateTime = (date) =>
  `${format(date, "MMM d, yyyy")} at ${formatTime(date)}`;

/** "Today", "Yesterday", "Monday, Jan 4" or, in another year, "Dec 28, 2026". */
export const formatDay = (date, now) =>
  RELATIVE_DAY_LABELS[differenceInCalendarDays(now, date)] ??
  format(date, isSameYear(date, now) ? "EEEE, MMM d" : "MMM d, yyyy");
