import {StyleSheet} from 'react-native';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import {spacing} from '../../theme/index.js';

const SettingsRow = ({icon, color, ...itemProps}) => (
  <ListItem
    background="transparent"
    leading={<IconTile icon={icon} color={color} size={40} />}
    style={styles.row}
    {...itemProps}
  />
);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
});

export default SettingsRow;
