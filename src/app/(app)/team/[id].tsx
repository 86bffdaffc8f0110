export { TeamMemberScreen as default } from '@/features/team';
