import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Medal from 'lucide-react-native/icons/medal';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Speech from 'lucide-react-native/icons/speech';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';

/** unit names what is counted; isPersonalBest marks a value that is the best attempt so far. */
export const ACHIEVEMENT_DETAILS = {
  firstLesson: {
    title: 'First lesson',
    description: 'Finish your first lesson.',
    unit: 'lesson',
    icon: Flag,
    color: 'mint',
  },
  firstGoal: {
    title: 'First goal',
    description: 'Meet your daily goal for the first time.',
    unit: 'day',
    icon: Target,
    color: 'accent',
  },
  firstFluency: {
    title: 'First minute',
    description: 'Finish a speaking session in the Fluency Lab.',
    unit: 'session',
    icon: Mic,
    color: 'coral',
  },
  reviews10: {
    title: 'Warm-up',
    description: 'Answer 10 practice questions in My Words.',
    unit: 'answer',
    icon: Layers,
    color: 'cyan',
  },
  streak3: {
    title: '3-day streak',
    description: 'Meet your daily goal 3 days in a row.',
    unit: 'day',
    isPersonalBest: true,
    icon: Zap,
    color: 'orange',
  },
  accuracy95: {
    title: 'Top score',
    description: 'Finish a lesson with 95% accuracy or more.',
    unit: '%',
    isPersonalBest: true,
    icon: Star,
    color: 'violet',
  },
  words25: {
    title: '25 words',
    description: 'Learn 25 words in your lessons.',
    unit: 'word',
    icon: BookOpen,
    color: 'cyan',
  },
  firstLevel: {
    title: 'Level up',
    description: 'Finish all 5 lessons of one level in one field.',
    unit: 'lesson',
    isPersonalBest: true,
    icon: Medal,
    color: 'mint',
  },
  streak7: {
    title: '7-day streak',
    description: 'Meet your daily goal 7 days in a row.',
    unit: 'day',
    isPersonalBest: true,
    icon: Flame,
    color: 'accent',
  },
  writing25: {
    title: 'Clear writer',
    description:
      'Write 25 words in your lessons with no mistakes. You can type them.',
    unit: 'word',
    icon: PencilLine,
    color: 'violet',
  },
  allTenses: {
    title: 'Every tense',
    description: 'Speak in all 5 tenses in the Fluency Lab.',
    unit: 'tense',
    icon: Speech,
    color: 'coral',
  },
  firstCoach: {
    title: 'First talk',
    description:
      'Finish a chat or call with your coach. The coach comes with Pro + AI.',
    unit: 'conversation',
    icon: MessageCircle,
    color: 'primary',
  },
  strongWords20: {
    title: 'Long memory',
    description:
      'Practice 20 words until you can remember them for three weeks.',
    unit: 'word',
    icon: Brain,
    color: 'violet',
  },
  fields3: {
    title: 'Explorer',
    description: 'Finish a lesson in 3 different fields.',
    unit: 'field',
    icon: Compass,
    color: 'orange',
  },
  words100: {
    title: '100 words',
    description: 'Learn 100 words in your lessons.',
    unit: 'word',
    icon: LibraryBig,
    color: 'cyan',
  },
  hours10: {
    title: '10 hours',
    description: 'Study English for 10 hours in total.',
    unit: 'hour',
    icon: Hourglass,
    color: 'coral',
  },
  streak30: {
    title: '30-day streak',
    description: 'Meet your daily goal 30 days in a row.',
    unit: 'day',
    isPersonalBest: true,
    icon: Crown,
    color: 'accent',
  },
  lessons30: {
    title: '30 lessons',
    description: 'Finish 30 lessons.',
    unit: 'lesson',
    icon: GraduationCap,
    color: 'mint',
  },
};
