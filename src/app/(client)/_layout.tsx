export { ScreenStack as default } from '@/features/shell/ScreenStack';
