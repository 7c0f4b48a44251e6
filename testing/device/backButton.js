import { presented } from "./Modal";

const handlers = [];

/** BackHandler as Android has it. */
export const backHandler = {
  addEventListener(_, handler) {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  },
};

/** A dialog takes the press first, then the newest handler. Returns false if it would end the app. */
export function pressBackButton() {
  const modal = presented.at(-1);
  modal?.requestClose();
  return !!modal || [...handlers].some((handler) => handler());
}
