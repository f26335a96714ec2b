/** Group 1 is the extension without its dot. */
export const SUPPORTED_EXTENSION = /\.(docx?|tiku)$/i;
