export { Welcome as default } from '@/components/welcome/welcome'
