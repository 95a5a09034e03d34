export { default } from './native/NativeMap';
