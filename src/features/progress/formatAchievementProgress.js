import {formatCount} from '../../domain/text/formatText.js';

export function formatAchievementProgress({
  value,
  target,
  unit,
  isPersonalBest,
}) {
  const amountText =
    unit === '%'
      ? `${value}% of ${target}%`
      : `${value} of ${formatCount(target, unit)}`;
  return isPersonalBest ? `Your best: ${amountText}` : amountText;
}
