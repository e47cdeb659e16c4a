import Building2 from 'lucide-react-native/icons/building-2';
import Info from 'lucide-react-native/icons/info';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const LEGAL_DOCUMENTS = [
  { name: 'data', icon: Server },
  { name: 'privacy', icon: ShieldCheck },
  { name: 'disclaimer', icon: Info },
  { name: 'imprint', icon: Building2 },
] as const;
