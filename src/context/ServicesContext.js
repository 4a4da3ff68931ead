import { createContext, useContext } from "react";

/** The services that the entry point passed to App, plus the opened `storage`. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
