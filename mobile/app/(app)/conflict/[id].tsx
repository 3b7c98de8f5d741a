export { ConflictScreen as default } from '@/features/sync/conflict/conflict-screen'
