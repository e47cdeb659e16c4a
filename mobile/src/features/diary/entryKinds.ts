import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Syringe from 'lucide-react-native/icons/syringe';
import Weight from 'lucide-react-native/icons/weight';
import type { Accent } from '@/design/theme';

export const ENTRY_KINDS = ['weight', 'injection', 'checkIn', 'photo', 'question'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_KIND_DETAILS: Record<EntryKind, { icon: LucideIcon; accent: Accent; formHref: Href }> = {
  weight: { icon: Weight, accent: 'primary', formHref: '/weight/new' },
  injection: { icon: Syringe, accent: 'injection', formHref: '/injections/new' },
  checkIn: { icon: Smile, accent: 'checkIn', formHref: '/check-in' },
  photo: { icon: Camera, accent: 'photo', formHref: '/photos/new' },
  question: { icon: MessageCircleQuestionMark, accent: 'primary', formHref: '/questions/new' },
};
