export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 240;
export const TEMPO_STEP_BPM = 5;

export const MIN_TRANSPOSE = -6;
export const MAX_TRANSPOSE = 6;

/** Written F♯3. */
export const MIN_WRITTEN_MIDI = 54;
/** Written C6. */
export const MAX_WRITTEN_MIDI = 84;

export const MAX_TITLE_LENGTH = 80;
export const MAX_LIBRARY_NAME_LENGTH = 60;
export const MAX_MEASURE_COUNT = 500;

export const MIN_A4_HZ = 415;
export const MAX_A4_HZ = 466;
export const MAX_CHORD_VOLUME = 100;
export const MAX_LATENCY_OFFSET_MS = 400;
