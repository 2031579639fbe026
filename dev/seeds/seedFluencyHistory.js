export function seedFluencyHistory() {}
