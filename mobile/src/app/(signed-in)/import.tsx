import { ImportScreen } from '@/features/import/ImportScreen';

export default ImportScreen;
