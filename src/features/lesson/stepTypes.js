import ContextReadStep from './steps/ContextReadStep.js';
import ConversationQuestionStep from './steps/ConversationQuestionStep.js';
import DialogueQuizStep from './steps/DialogueQuizStep.js';
import FadingCopyStep from './steps/FadingCopyStep.js';
import SpeakStep from './steps/SpeakStep.js';
import WordIntroStep from './steps/WordIntroStep.js';
import WriteEmailStep from './steps/WriteEmailStep.js';

export const STEP_TYPES = {
  wordIntro: {component: WordIntroStep, name: 'New word', icon: 'sparkles'},
  speak: {component: SpeakStep, name: 'Speaking', icon: 'mic'},
  fadingCopy: {component: FadingCopyStep, name: 'Copying', icon: 'pen-line'},
  conversationQuestion: {
    component: ConversationQuestionStep,
    name: 'Conversation',
    icon: 'message-circle',
  },
  contextRead: {component: ContextReadStep, name: 'Reading', icon: 'newspaper'},
  dialogueQuiz: {
    component: DialogueQuizStep,
    name: 'Listening',
    icon: 'headphones',
  },
  writeEmail: {component: WriteEmailStep, name: 'Writing', icon: 'mail'},
};
