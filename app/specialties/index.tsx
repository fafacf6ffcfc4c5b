export { SpecialtyListScreen as default } from '@/components/specialty/SpecialtyListScreen'
