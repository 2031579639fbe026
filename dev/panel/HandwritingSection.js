const HandwritingSection = () => null;

export default HandwritingSection;
