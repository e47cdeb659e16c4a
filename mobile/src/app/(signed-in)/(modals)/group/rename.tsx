export { RenameGroupScreen as default } from '@/features/group/RenameGroupScreen';
