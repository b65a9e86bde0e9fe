// react-native-maps has no browser build.
export { SiteDrawing as SiteMap } from './SiteDrawing';
