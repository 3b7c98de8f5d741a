export { SplitScreen as default } from '@/features/editor/split/split-screen'
