export { default } from './LeafletMap';
