export { ConnectScreen as default } from '@/features/auth/connect-screen'
