import Headphones from 'lucide-react-native/icons/headphones';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ContextReadStep from './steps/ContextReadStep.js';
import ConversationQuestionStep from './steps/ConversationQuestionStep.js';
import DialogueQuizStep from './steps/DialogueQuizStep.js';
import FadingCopyStep from './steps/FadingCopyStep.js';
import SpeakStep from './steps/SpeakStep.js';
import WordIntroStep from './steps/WordIntroStep.js';
import WriteEmailStep from './steps/WriteEmailStep.js';

export const STEP_TYPES = {
  wordIntro: {component: WordIntroStep, name: 'New word', icon: Sparkles},
  speak: {component: SpeakStep, name: 'Speaking', icon: Mic},
  fadingCopy: {component: FadingCopyStep, name: 'Copying', icon: PenLine},
  conversationQuestion: {
    component: ConversationQuestionStep,
    name: 'Conversation',
    icon: MessageCircle,
  },
  contextRead: {component: ContextReadStep, name: 'Reading', icon: Newspaper},
  dialogueQuiz: {
    component: DialogueQuizStep,
    name: 'Listening',
    icon: Headphones,
  },
  writeEmail: {component: WriteEmailStep, name: 'Writing', icon: Mail},
};
