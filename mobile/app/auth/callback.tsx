export { CallbackScreen as default } from '@/features/auth/callback-screen'
