export { AlertSettingsScreen as default } from '@/features/settings/AlertSettingsScreen';
