import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import {TENSES} from './tenses.js';

const TenseReminder = ({tense}) => {
  const {icon, color, form, example} = TENSES[tense];
  return (
    <ListItem
      title={form}
      subtitle={example}
      leading={<IconTile icon={icon} color={color} size={44} />}
    />
  );
};

export default TenseReminder;
