export { HelpIndex as default } from '@/components/help/help-index'
