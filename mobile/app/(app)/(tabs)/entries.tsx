export { EntriesScreen as default } from '@/features/entries/entries-screen'
