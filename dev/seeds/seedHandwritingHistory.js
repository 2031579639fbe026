export function seedHandwritingHistory() {}
