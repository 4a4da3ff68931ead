import { createContext, useContext } from "react";

/** `shareResult(result)`, provided by ShareHost. */
export const ShareContext = createContext(null);

export const useShareResult = () => useContext(ShareContext);
