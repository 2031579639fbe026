// `profile` names the RHVoice voice; `pitchRange` bounds Praat's pitch search, in hertz.
export const VOICES = {
  female: {profile: 'clb', pitchRange: [120, 320]},
  male: {profile: 'bdl', pitchRange: [60, 220]},
};
