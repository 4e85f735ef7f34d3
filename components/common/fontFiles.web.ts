// The Latin part is a fourteenth of the whole font. Other scripts use the browser's own.
export { default as regular } from '@fontsource/inter/files/inter-latin-400-normal.woff2';
export { default as semiBold } from '@fontsource/inter/files/inter-latin-600-normal.woff2';
export { default as bold } from '@fontsource/inter/files/inter-latin-700-normal.woff2';
