export { getFormatters, type Formatters } from './formatters';
export { useFormatters, useLanguage } from './hooks';
export { i18n } from './instance';
export * from './languages';
