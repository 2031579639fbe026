import {StyleSheet} from 'react-native';
import Tag from '../../components/Tag.js';
import {formatCount} from '../../domain/text/formatText.js';
import {radii, spacing} from '../../theme/index.js';
import {MAX_HEADER_FONT_SCALE} from './headerFontScale.js';

/** count is the chats or the minutes that remain, according to mode. */
const AllowanceTag = ({mode, count, ...tagProps}) => (
  <Tag
    icon={mode === 'chat' ? 'message-circle' : 'clock'}
    label={`${mode === 'chat' ? formatCount(count, 'chat') : `${count} min`} left`}
    background="surface"
    color="textBody"
    maxFontScale={MAX_HEADER_FONT_SCALE}
    style={styles.tag}
    {...tagProps}
  />
);

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    borderBottomLeftRadius: radii.round,
  },
});

export default AllowanceTag;
