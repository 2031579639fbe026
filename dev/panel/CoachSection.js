const CoachSection = () => null;

export default CoachSection;
