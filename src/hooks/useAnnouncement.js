import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";

/** Announces `message` to the screen reader on mount and whenever it changes. */
export const useAnnouncement = (message) => {
  const { announcer } = useServices();
  useEffect(() => {
    announcer.announceMessage(message);
  }, [announcer, message]);
};
