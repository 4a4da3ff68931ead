import { formatCount } from "./text";

/** The tier status on the Pro screen and in Settings. */
export const describeTier = ({ tier, trialDaysLeft }) =>
  ({
    free: "Free tier",
    trial: `Trial · ${formatCount(trialDaysLeft, "day")} left`,
    pro: "Pro · Yours for good",
  })[tier];
