export { AbbreviationsScreen as default } from '@/features/settings/abbreviations-screen'
