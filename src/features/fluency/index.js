export const FluencyLabScreen = () => null;
export const FluencySessionScreen = () => null;
export const FluencyResultScreen = () => null;
