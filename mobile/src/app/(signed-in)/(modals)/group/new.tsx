export { CreateGroupScreen as default } from '@/features/group/CreateGroupScreen';
