export { GroupDetailsScreen as default } from '@/features/group/GroupDetailsScreen';
