import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Repeat from 'lucide-react-native/icons/repeat';
import Rewind from 'lucide-react-native/icons/rewind';
import Split from 'lucide-react-native/icons/split';

export const TENSES = {
  presentSimple: {
    name: 'Present simple',
    icon: Repeat,
    color: 'cyan',
    form: 'Add -s after he, she or it',
    example: 'I plan the work, and she checks it.',
    starters: ['Every day I…', 'My manager usually…', 'We don’t often…'],
  },
  pastSimple: {
    name: 'Past simple',
    icon: Rewind,
    color: 'accent',
    form: 'Verb + -ed, or its own past form',
    example: 'I called a client, and we met at ten.',
    starters: ['First, I had to…', 'Then we decided…', 'In the end, it was…'],
  },
  presentPerfect: {
    name: 'Present perfect',
    icon: CircleCheckBig,
    color: 'mint',
    form: 'Have or has + done, seen, worked…',
    example: 'I have sent it, and she has read it.',
    starters: ['So far I have…', 'My team has already…', 'We haven’t… yet.'],
  },
  futureWill: {
    name: 'Future “will”',
    icon: FastForward,
    color: 'violet',
    form: 'Will or won’t + verb',
    example: 'I will call today. It won’t take long.',
    starters: ['First, I will…', 'After that, we will…', 'It probably won’t…'],
  },
  conditional: {
    name: 'Conditional',
    icon: Split,
    color: 'orange',
    form: 'If + past form, then would + verb',
    example: 'If I had time, I would help you.',
    starters: ['First, I would…', 'If I had…, I would…', 'I wouldn’t…'],
  },
};
