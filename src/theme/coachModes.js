import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

export const COACH_MODE_ICONS = {chat: MessageCircle, call: Phone};
