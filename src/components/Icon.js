import {View} from 'react-native';
import {useColors} from '../theme/index.js';

/** Draws a decorative Lucide icon in colour tokens. */
const Icon = ({
  icon: LucideIcon,
  color = 'textPrimary',
  fill = 'transparent',
  size = 22,
  strokeWidth = 2.2,
}) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideIcon
        color={colors[color]}
        fill={colors[fill]}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
};

export default Icon;
