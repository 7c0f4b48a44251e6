import { createContext } from "react";

/** Whether the window that holds an input can take the keyboard yet. */
export const IsWindowReady = createContext(true);
