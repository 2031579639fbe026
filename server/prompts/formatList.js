export function formatList(items) {
  return items.map(item => `- ${item}`).join('\n');
}
