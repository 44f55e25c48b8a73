export { RoleTabs as default } from '@/features/shell/RoleTabs';
