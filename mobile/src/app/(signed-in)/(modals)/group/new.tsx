export { CreateGroupScreen as default } from '@/features/group/GroupFormScreens';
