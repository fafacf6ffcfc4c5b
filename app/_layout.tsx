export { RootNavigator as default } from '@/components/shell/RootNavigator'
