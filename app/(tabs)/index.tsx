export { MainScreen as default } from '@/components/main/main-screen'
