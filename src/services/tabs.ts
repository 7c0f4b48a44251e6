export interface TabListeners {
  /** A newer tab has the notebook. After a long wait for this news, it is too late to write. */
  onLost: (canStillWrite: boolean) => void;
  /** The tab that had the notebook before has stored its last changes. */
  onOutsideWrite: () => void;
}

/** A phone has no other tabs. */
export function claimNotebook(_listeners: TabListeners): void {}
