import { ExportScreen } from '@/features/export/ExportScreen';

export default ExportScreen;
