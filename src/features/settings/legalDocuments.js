import {
  CYCLE_CALL_MINUTES,
  CYCLE_CHAT_COUNT,
} from '../../../protocol/limits.js';
import {CACHE_TRUST_DAYS} from '../../domain/entitlement.js';

const CONTACT_SECTION = {
  heading: 'Questions',
  paragraphs: [
    'Write to us at the support address on the Deskspeak page in the App Store or Google Play.',
  ],
};

const TERMS_SECTIONS = [
  {
    heading: 'Plans',
    paragraphs: [
      'Free gives you level A1 of one field. Pro gives you every lesson. Pro + AI also gives you the AI coach.',
      'Deskspeak is for your own learning. Please don’t copy or sell its lessons or audio.',
    ],
  },
  {
    heading: 'Payment and renewal',
    paragraphs: [
      'You pay through the App Store or Google Play, and that store’s terms also apply. The store handles refunds.',
      'A plan renews each week, month or year until you cancel. To avoid the next payment, cancel at least 24 hours before it: open Settings and tap Manage subscription. Deleting the app does not cancel a plan.',
      'An upgrade to Pro + AI starts at once. Other changes start at your next renewal.',
      'When a plan ends, its lessons lock. You keep your progress, words and results.',
    ],
  },
  {
    heading: 'Free trial',
    paragraphs: [
      'Annual Pro + AI starts with 3 free days if the store offers you the trial. After that you pay the annual price, unless you cancel at least 24 hours before the trial ends.',
    ],
  },
  {
    heading: 'Coach limits',
    paragraphs: [
      `Pro + AI gives you ${CYCLE_CALL_MINUTES} call minutes and ${CYCLE_CHAT_COUNT} chats. You get them each week on the weekly plan, and each month on the monthly and annual plans. Unused minutes and chats do not carry over.`,
      'The coach needs the internet. If a chat or call breaks, you can try it again once for free.',
    ],
  },
  {
    heading: 'AI can be wrong',
    paragraphs: [
      'The coach is an AI, and an AI model wrote the lessons. They can make mistakes. Scores are for practice. They are not a certificate or professional advice.',
      'Don’t use the coach for anything illegal or harmful. You can report a coach message that is wrong or offensive.',
    ],
  },
  {
    heading: 'Learning offline',
    paragraphs: [
      `Your plan works for ${CACHE_TRUST_DAYS} days without the internet. After that, connect once so that we can check it.`,
    ],
  },
  CONTACT_SECTION,
];

const PRIVACY_SECTIONS = [
  {
    heading: 'No account, no tracking',
    paragraphs: [
      'We don’t ask for your name, email or a password. Deskspeak has no ads and no tracking.',
    ],
  },
  {
    heading: 'On your device',
    paragraphs: [
      'Your answers, words, goals and coach conversations are saved on your device. They can be part of your device’s own backup. We have no copy.',
      'To delete them, open Settings and tap Reset progress.',
    ],
  },
  {
    heading: 'Speaking and handwriting',
    paragraphs: [
      'In lessons and the Fluency Lab, your device turns your speech into text. If it can’t do that by itself, it sends the sound to its speech service, usually from Apple or Google. We don’t receive it.',
      'A recording of your voice is deleted when you leave the step. Handwriting is read on your device.',
    ],
  },
  {
    heading: 'The AI coach',
    paragraphs: [
      'What you write or say to the coach goes through our server to an AI provider, which makes the replies, corrections and score. The provider’s own privacy terms apply there. Please don’t share private or secret information.',
      'We name the provider and ask you before your first chat or call. You can stop sharing in Settings at any time.',
      'Our server does not save your text or your voice. If you report a coach message, we save that one message in our log so that we can review it.',
    ],
  },
  {
    heading: 'Your plan',
    paragraphs: [
      'Apple or Google takes your payment. We never see your card.',
      'For the coach, the app sends our server the store’s proof of your purchase, and the server checks it with the store. Like any server, it also sees your internet address.',
      'The server saves which coach cases you started and how many chats and minutes you used, under a code made from your subscription. It deletes this about a week after your coach week or month ends.',
    ],
  },
  CONTACT_SECTION,
];

export const LEGAL_DOCUMENTS = {
  terms: {title: 'Terms of Use', sections: TERMS_SECTIONS},
  privacy: {title: 'Privacy Policy', sections: PRIVACY_SECTIONS},
};
