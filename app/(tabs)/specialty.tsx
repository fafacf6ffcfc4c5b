export { SpecialtyTabScreen as default } from '@/components/specialty/SpecialtyTabScreen'
