const SHEET_DISMISSAL_MS = 100;

/**
 * iOS refuses to present a modal, a picker or the share sheet while another
 * modal is being dismissed, so `action` runs after a short delay.
 */
export const runAfterSheetCloses = (action: () => void): void => {
  setTimeout(action, SHEET_DISMISSAL_MS);
};
