export const SAMPLE_TRANSCRIPTS = [];
