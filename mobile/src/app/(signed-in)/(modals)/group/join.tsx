export { JoinGroupScreen as default } from '@/features/group/JoinGroupScreen';
