const BillingSection = () => null;

export default BillingSection;
