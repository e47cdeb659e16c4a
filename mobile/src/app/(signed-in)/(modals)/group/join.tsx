export { JoinGroupScreen as default } from '@/features/group/GroupFormScreens';
