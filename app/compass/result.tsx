export { CompassResultScreen as default } from '@/components/compass/CompassResultScreen'
