import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { Accent } from '@/design/theme';
import type { PhotoStatus } from '@/domain/photos';

export const PHOTO_STATUS_STYLES: Record<PhotoStatus, { icon: LucideIcon; accent: Accent }> = {
  device: { icon: Lock, accent: 'photo' },
  moving: { icon: CloudDownload, accent: 'primary' },
  remote: { icon: Hourglass, accent: 'primary' },
  pending: { icon: CloudUpload, accent: 'primary' },
  uploaded: { icon: CloudCheck, accent: 'checkIn' },
  failed: { icon: CloudAlert, accent: 'error' },
};
