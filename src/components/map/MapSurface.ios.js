export { default } from './NativeMap';
